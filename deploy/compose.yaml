name: lounge

services:
  lounge:
    build: .
    restart: unless-stopped
    # Only for this machine: Caddy or nginx opens it to the network, with TLS.
    ports: ["127.0.0.1:3000:3000"]
    environment:
      SIGNUP: ${SIGNUP:-first}
      # What comes through the published port arrives from the network's gateway.
      TRUST_PROXY: 172.30.77.1
    volumes: ["data:/data"]

  # Starts with `--profile https`. The Caddyfile explains its two settings.
  caddy:
    profiles: [https]
    image: caddy:2
    restart: unless-stopped
    # On the machine's own network Caddy sees each caller's real address, which the limits count by.
    network_mode: host
    environment:
      LOUNGE_HOST: ${LOUNGE_HOST:-localhost}
      LOUNGE_CERTIFICATE: ${LOUNGE_CERTIFICATE:-internal}
    volumes: ["./Caddyfile:/etc/caddy/Caddyfile:ro", "certificates:/data"]

networks:
  default:
    ipam:
      config: [{ subnet: 172.30.77.0/24, gateway: 172.30.77.1 }]

volumes:
  data:
  certificates:
