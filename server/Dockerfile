FROM golang:1.26-bookworm AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags="-s -w" -o /server ./cmd/server

FROM debian:bookworm-slim
# flite speaks and lame encodes the narration.
RUN apt-get update \
    && apt-get install --yes --no-install-recommends ca-certificates flite lame \
    && rm -rf /var/lib/apt/lists/*
COPY --from=build /server /usr/local/bin/server
USER nobody
EXPOSE 8080 9090
ENTRYPOINT ["server"]
CMD ["serve"]
