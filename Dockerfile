# UNTRIED: this file has never been built. The package that it installs is tested.
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm run setup && npm pack --pack-destination /tmp
WORKDIR /opt/meetings
RUN echo '{"allowScripts":{"better-sqlite3":true}}' > package.json \
  && npm install /tmp/shared-meeting-workspace-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/meetings /opt/meetings
RUN install -d -o node -g node /data
ENV PATH=/opt/meetings/node_modules/.bin:$PATH HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:$PORT/healthz').then((r) => process.exit(r.ok ? 0 : 1))"
ENTRYPOINT ["shared-meeting-workspace"]
