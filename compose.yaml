# Sulear in production, with the settings in .env. See docs/operators.md.
name: sulear

services:
  api:
    build: .
    init: true
    restart: unless-stopped
    # Raw, because Compose would otherwise cut a password at its $. The API removes the quotes.
    env_file:
      - path: .env
        format: raw
    environment:
      HOST: 0.0.0.0
      PORT: 3001
      MAP_DATA_DIR: /data
      DELETIONS_FILE: /deletions/deletions.jsonl
      # As the postgres service gets it. The API connects there unless .env has a DATABASE_URL.
      COMPOSE_POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
      # The port below is on loopback, so the only caller is your proxy, through Docker's network.
      TRUST_PROXY: ${TRUST_PROXY:-uniquelocal}
    extra_hosts:
      - host.docker.internal:host-gateway
    ports:
      - 127.0.0.1:${PORT:-3001}:3001
    volumes:
      - map:/data
      - deletions:/deletions
    depends_on:
      postgres:
        condition: service_healthy
    # The API finishes its requests before it exits, and a draft from a model can take minutes.
    stop_grace_period: 5m

  postgres:
    image: postgres:18
    restart: unless-stopped
    environment:
      POSTGRES_USER: sulear
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env, in single quotes}
    shm_size: 256mb
    volumes:
      - database:/var/lib/postgresql
    healthcheck:
      # Over TCP, which opens only once the first start has made the database.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=sulear]
      interval: 5s
      start_period: 1m

  # Routes outside the API's process, on the graph that `sulear build-map` made.
  valhalla:
    profiles: [valhalla]
    # The version that builds the graph: that of @valhallajs/valhallajs.
    image: ghcr.io/valhalla/valhalla:3.9.2
    init: true
    restart: unless-stopped
    user: '1000:1000'
    command:
      - sh
      - -ec
      - |
        graph=$$(python3 -c 'import json; print(json.load(open("/data/current.json"))["parts"]["graph"])')
        archive=/data/$$graph/tiles.tar
        # Valhalla would take a damaged archive for a map with no roads.
        [ ! -e "$$archive.crc32" ] || python3 -c 'import mmap, sys, zlib
        sys.exit(zlib.crc32(mmap.mmap(0, 0, prot=mmap.PROT_READ)) != int(sys.argv[1], 16))
        ' "$$(cat "$$archive.crc32")" < "$$archive"
        valhalla_build_config --mjolnir-tile-extract "$$archive" --mjolnir-tile-dir "/data/$$graph" \
          --service-limits-auto-max-distance 21000000 \
          --service-limits-motorcycle-max-distance 21000000 \
          --service-limits-auto-max-locations 50 \
          --service-limits-hierarchy-limits-allow-modification true \
          --service-limits-hierarchy-limits-bidirectional-astar-max-expand-within-distance-1 300000 \
          > /tmp/valhalla.json
        exec valhalla_service /tmp/valhalla.json
    volumes:
      - map:/data:ro
    # Its log can hold coordinates.
    logging:
      driver: none

volumes:
  database:
  deletions:
  map:
