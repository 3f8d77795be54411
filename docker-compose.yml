# Set POSTGRES_PASSWORD (letters and digits) and PUBLIC_URL in .env, then: docker compose up -d
services:
  yard:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://yard:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@database/yard
      PUBLIC_URL: ${PUBLIC_URL:?Set PUBLIC_URL in .env}
    ports:
      # Loopback only: the HTTPS proxy on the host is the way in.
      - 127.0.0.1:8080:8080
    volumes:
      - files:/data
    stop_grace_period: 30s
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:16
    restart: unless-stopped
    environment:
      POSTGRES_USER: yard
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username yard
      interval: 5s
      retries: 12

volumes:
  files:
  database:
