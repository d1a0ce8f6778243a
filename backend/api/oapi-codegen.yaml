package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
output-options:
  nullable-type: true
  name-normalizer: ToCamelCaseWithInitialisms
  # The socket takes over the connection, which a strict handler cannot do.
  exclude-operation-ids: [openHomeSocket]
compatibility:
  always-prefix-enum-values: true
