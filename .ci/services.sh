# Sourced by .ci/run. Starts PostgreSQL, MinIO and Mailpit on free loopback ports,
# with their data in temporary directories, and exports their addresses.

TEMPORARY_DIRECTORY=$(mktemp -d)
PROCESS_GROUP_IDS=()

# Runs a command in its own process group, which stop_services terminates. Sets $!.
start_background_job() {
  set -m
  "$@" </dev/null &
  set +m
  PROCESS_GROUP_IDS+=("$!")
}

find_free_port() {
  node --eval "
    const server = require('node:net').createServer().listen(0, '127.0.0.1', () => {
      process.stdout.write(String(server.address().port));
      server.close();
    });"
}

# Polls the URL in $1 for 60 s. On timeout, prints the log file in $2 and fails.
wait_until_ready() {
  if ! curl --silent --fail --noproxy '*' --output /dev/null --max-time 5 \
    --retry 60 --retry-delay 1 --retry-max-time 60 --retry-all-errors "$1"; then
    cat "$2" >&2
    echo "$1 was not ready after 60 s" >&2
    return 1
  fi
}

# PostgreSQL refuses to run as root.
run_as_database_user() {
  if ((EUID == 0)); then (cd / && runuser -u postgres -- "$@"); else "$@"; fi
}

# A private cluster needs no password and leaves the machine's databases unchanged.
start_postgresql() {
  local port
  port=$(find_free_port)
  POSTGRESQL_BIN_DIRECTORY=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort --version-sort | tail -n 1)
  POSTGRESQL_DATA_DIRECTORY=$(run_as_database_user mktemp -d -p /tmp)
  run_as_database_user "$POSTGRESQL_BIN_DIRECTORY/initdb" --pgdata "$POSTGRESQL_DATA_DIRECTORY" \
    --username postgres --auth trust --locale C.UTF-8 --no-sync >/dev/null
  run_as_database_user "$POSTGRESQL_BIN_DIRECTORY/pg_ctl" start --silent \
    --pgdata "$POSTGRESQL_DATA_DIRECTORY" --log "$POSTGRESQL_DATA_DIRECTORY/server.log" \
    --options "-h 127.0.0.1 -p $port -k $POSTGRESQL_DATA_DIRECTORY -c fsync=off -c max_connections=300"
  createdb --host 127.0.0.1 --port "$port" --username postgres tonaseki
  export DATABASE_URL=postgres://postgres@127.0.0.1:$port/tonaseki
}

start_minio() {
  local address log_path=$TEMPORARY_DIRECTORY/minio.log
  address=127.0.0.1:$(find_free_port)
  export TEST_S3_ENDPOINT=http://$address
  export TEST_S3_ACCESS_KEY_ID=tonaseki-ci
  export TEST_S3_SECRET_ACCESS_KEY=$SRANDOM$SRANDOM$SRANDOM
  start_background_job env MINIO_UPDATE=off MINIO_BROWSER=off \
    MINIO_ROOT_USER="$TEST_S3_ACCESS_KEY_ID" MINIO_ROOT_PASSWORD="$TEST_S3_SECRET_ACCESS_KEY" \
    "$SERVICES_PREFIX/bin/minio" server --address "$address" \
    --certs-dir "$TEMPORARY_DIRECTORY/minio-certs" "$TEMPORARY_DIRECTORY/minio" &>"$log_path"
  wait_until_ready "$TEST_S3_ENDPOINT/minio/health/cluster" "$log_path"
}

start_mailpit() {
  local smtp_address http_address log_path=$TEMPORARY_DIRECTORY/mailpit.log
  smtp_address=127.0.0.1:$(find_free_port)
  http_address=127.0.0.1:$(find_free_port)
  export TEST_SMTP_URL=smtp://$smtp_address
  export TEST_MAILPIT_URL=http://$http_address
  start_background_job "$SERVICES_PREFIX/bin/mailpit" --smtp "$smtp_address" --listen "$http_address" \
    --database "$TEMPORARY_DIRECTORY/mailpit.db" --disable-version-check --smtp-disable-rdns &>"$log_path"
  wait_until_ready "$TEST_MAILPIT_URL/readyz" "$log_path"
}

stop_services() {
  local process_group_id
  for process_group_id in "${PROCESS_GROUP_IDS[@]}"; do
    kill -- "-$process_group_id" 2>/dev/null || true
  done
  wait
  if [[ -n ${POSTGRESQL_DATA_DIRECTORY:-} ]]; then
    run_as_database_user "$POSTGRESQL_BIN_DIRECTORY/pg_ctl" stop --silent --mode immediate \
      --pgdata "$POSTGRESQL_DATA_DIRECTORY" || true
    rm -rf "$POSTGRESQL_DATA_DIRECTORY"
  fi
  rm -rf "$TEMPORARY_DIRECTORY"
}
