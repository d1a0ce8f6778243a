FROM golang:1.26.8-alpine AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /output/hallway-server ./cmd/server

# Alpine supplies the CA certificates, wget for the health check, and tar for photo backups.
FROM alpine:3.23
# A new volume takes its owner from the directory that it is mounted on.
RUN adduser -D -H -u 10001 hallway && install -d -o hallway -g hallway -m 700 /var/lib/hallway/photos
COPY --from=build /output/hallway-server /usr/local/bin/hallway-server
ENV PHOTO_DIRECTORY=/var/lib/hallway/photos
USER 10001:10001
EXPOSE 8080
HEALTHCHECK --start-period=30s CMD ["sh", "-c", "wget -q -O /dev/null http://127.0.0.1:${PORT:-8080}/readyz"]
ENTRYPOINT ["hallway-server"]
