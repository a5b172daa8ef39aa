name: lounge

services:
  lounge:
    build: .
    restart: unless-stopped
    # Only for this machine: nginx.conf opens it to the network, with TLS.
    ports: ["127.0.0.1:3000:3000"]
    environment:
      SIGNUP: ${SIGNUP:-open}
      # What comes through the published port arrives from the network's gateway.
      TRUST_PROXY: 172.30.77.1
    volumes: ["data:/data"]

networks:
  default:
    ipam:
      config: [{ subnet: 172.30.77.0/24, gateway: 172.30.77.1 }]

volumes:
  data:
