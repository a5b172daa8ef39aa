# Installs the packed package, which `npm pack --pack-destination deploy` puts beside this file.
FROM node:22-bookworm AS install
COPY lounge-reservations-*.tgz /tmp/packed/
RUN npm install --global --prefix /opt/lounge --allow-scripts=better-sqlite3 \
  "$(ls -v /tmp/packed/*.tgz | tail -n 1)"

FROM node:22-bookworm-slim
COPY --from=install /opt/lounge /opt/lounge
RUN install -d -o node -g node -m 0700 /data
ENV PATH=/opt/lounge/bin:$PATH HOST=0.0.0.0 DATA_DIR=/data SIGNUP=first
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:3000/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["lounge"]
CMD ["serve"]
