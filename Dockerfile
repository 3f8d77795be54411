# Builds the same tarball as `npm pack`, then installs only that: the image has none of Expo's tooling.
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm run build && mkdir /package && npm pack --pack-destination /package
WORKDIR /app
RUN tar -xzf /package/*.tgz --strip-components=1 && cp /source/package-lock.json . \
  && npm pkg delete scripts && npm ci --omit=dev

FROM node:22-bookworm-slim
WORKDIR /app
COPY --from=build /app .
RUN mkdir /data && chown node:node /data
USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8080 DATA_DIR=/data
VOLUME /data
EXPOSE 8080
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:8080/health').then((reply) => process.exit(reply.ok ? 0 : 1))"
ENTRYPOINT ["node", "bin/transload-yard.js"]
