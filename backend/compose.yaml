# One server and its database, behind a TLS proxy on the same host. See ../docs/deployment.md.
name: hallway

services:
  postgres:
    image: postgres:15-alpine
    environment:
      POSTGRES_USER: hallway
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # During its first start, the image runs a temporary server that does not listen on TCP.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=hallway]
      interval: 5s
      retries: 12
    restart: unless-stopped

  server:
    build: .
    env_file: .env
    environment:
      DATABASE_URL: postgres://hallway:${POSTGRES_PASSWORD}@postgres:5432/hallway?sslmode=disable
      PHOTO_DIRECTORY: /var/lib/hallway/photos
      PORT: 8080
    ports:
      - 127.0.0.1:8080:8080
    volumes:
      - photos:/var/lib/hallway/photos
      - ./keys:/etc/hallway/keys:ro
    depends_on:
      postgres:
        condition: service_healthy
    read_only: true
    cap_drop: [ALL]
    # The server gives requests in flight 20 s to finish.
    stop_grace_period: 30s
    restart: unless-stopped

volumes:
  database:
  photos:
