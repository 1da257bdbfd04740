# Debian 13, for tilemaker 3.
FROM node:24-trixie-slim AS base
WORKDIR /app
COPY package.json package-lock.json ./
COPY core/package.json core/
COPY backend/package.json backend/
# npm would run this script at each install, before its source is here.
RUN npm pkg delete scripts.prepare --workspace backend

FROM base AS build
RUN npm ci --workspace core --workspace backend --no-audit --no-fund
COPY tsconfig.json tsconfig.base.json ./
COPY core core
COPY backend backend
RUN npm run prepare --workspace backend && npm run build --workspace backend

FROM base
# Valhalla links libbsd, which a slim image lacks.
RUN apt-get update \
  && apt-get install --yes --no-install-recommends libbsd0 tilemaker \
  && rm -rf /var/lib/apt/lists/*
RUN npm ci --workspace backend --omit dev --no-audit --no-fund && npm cache clean --force
COPY backend/migrations backend/migrations
COPY --from=build /app/backend/map-assets backend/map-assets
COPY --from=build /app/backend/dist backend/dist
# The commands can be linked only now that their files exist.
RUN npm rebuild @sulear/backend && install --directory --owner node --group node /data /deletions

ENV PATH=/app/node_modules/.bin:$PATH \
  NODE_ENV=production \
  HOST=0.0.0.0 \
  PORT=3001 \
  MAP_DATA_DIR=/data \
  DELETIONS_FILE=/deletions/deletions.jsonl
USER node
VOLUME /data /deletions
EXPOSE 3001
HEALTHCHECK --interval=15s --timeout=10s --start-period=60s \
  CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["sulear-api"]
