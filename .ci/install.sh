# Sourced by .ci/run. Each function installs only what is missing.

SERVICES_PREFIX=/opt/tonaseki-services

run_as_root() {
  if ((EUID == 0)); then "$@"; else sudo "$@"; fi
}

require_command() {
  if ! command -v "$1" >/dev/null; then
    echo "$1 is not on PATH; install it and run .ci/run again" >&2
    return 1
  fi
}

install_debian_packages() {
  local package missing_packages=()
  for package in chromium curl fonts-noto-cjk fonts-noto-color-emoji g++ postgresql; do
    if [[ $(dpkg-query --show --showformat '${db:Status-Status}' "$package" 2>/dev/null) != installed ]]; then
      missing_packages+=("$package")
    fi
  done
  if ((${#missing_packages[@]} > 0)); then
    run_as_root apt-get update -qq
    run_as_root env DEBIAN_FRONTEND=noninteractive \
      apt-get install -qq --no-install-recommends "${missing_packages[@]}"
  fi
}

install_minio_and_mailpit() {
  if [[ ! -x $SERVICES_PREFIX/bin/minio || ! -x $SERVICES_PREFIX/bin/mailpit ]]; then
    require_command micromamba
    run_as_root "$(command -v micromamba)" create --yes --quiet --prefix "$SERVICES_PREFIX" \
      --channel conda-forge minio-server mailpit
  fi
}

install_rust_tools() {
  cargo fmt --version &>/dev/null || rustup component add rustfmt
  cargo clippy --version &>/dev/null || rustup component add clippy
  if [[ $(cargo sqlx --version 2>/dev/null) != *' 0.9.'* ]]; then
    cargo install sqlx-cli --version '~0.9' --debug --locked \
      --no-default-features --features postgres,sqlx-toml
  fi
}
