version: '2'

run:
  allow-parallel-runners: true

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - misspell
    - nilnesserr
    - revive
    - unconvert
    - usestdlibvars
  exclusions:
    presets: [std-error-handling]
  settings:
    depguard:
      # Imports run one way: entries, app, httpapi, lifecycle, features, changefeed, database, domain.
      rules:
        production:
          files: ['!$test', '!**/backend/dev/**']
          deny:
            - {
                pkg: hallway/backend/dev,
                desc: Only dev/ and tests use stand-ins.,
              }
        httpapi:
          files: ['**/internal/httpapi/**', '!$test']
          deny:
            - { pkg: hallway/backend/internal/app$, desc: app imports httpapi. }
        lifecycle:
          files: ['**/internal/lifecycle/**', '!$test']
          deny:
            - {
                pkg: hallway/backend/internal/app$,
                desc: app imports lifecycle.,
              }
            - {
                pkg: hallway/backend/internal/httpapi,
                desc: httpapi imports lifecycle.,
              }
        features:
          files:
            - '**/internal/**'
            - '!**/internal/{app,httpapi,lifecycle}/**'
            - '!$test'
          deny:
            - {
                pkg: hallway/backend/internal/app$,
                desc: &upward Features and the layers below do not import this.,
              }
            - { pkg: hallway/backend/internal/httpapi, desc: *upward }
            - { pkg: hallway/backend/internal/lifecycle, desc: *upward }
            - { pkg: hallway/backend/internal/account, desc: *upward }
            - { pkg: hallway/backend/internal/announcement, desc: *upward }
            - { pkg: hallway/backend/internal/billing, desc: *upward }
            - { pkg: hallway/backend/internal/calendar, desc: *upward }
            - { pkg: hallway/backend/internal/chore, desc: *upward }
            - { pkg: hallway/backend/internal/expense, desc: *upward }
            - { pkg: hallway/backend/internal/home, desc: *upward }
            - { pkg: hallway/backend/internal/invite, desc: *upward }
            - { pkg: hallway/backend/internal/media, desc: *upward }
            - { pkg: hallway/backend/internal/shopping, desc: *upward }
            - { pkg: hallway/backend/internal/spreadsheet, desc: *upward }
            - { pkg: hallway/backend/internal/student, desc: *upward }
        below-changefeed:
          files: ['**/internal/{access,realtime,database}/**', '!$test']
          deny:
            - {
                pkg: hallway/backend/internal/changefeed,
                desc: changefeed imports this package.,
              }
            - { pkg: hallway/backend/api, desc: api imports database. }
        database:
          files: ['**/internal/database/**', '!$test']
          list-mode: lax
          allow: [hallway/backend/internal/domain]
          deny:
            - { pkg: hallway/backend, desc: database imports only domain. }
        domain:
          files: ['**/internal/domain/**', '!$test']
          deny:
            - {
                pkg: hallway/backend,
                desc: domain imports nothing from this module.,
              }
            - { pkg: gorm.io, desc: domain does no I/O. }
            - { pkg: net/http, desc: domain does no I/O. }

formatters:
  enable: [gofmt]
