fn main() {
    // sqlx::migrate! embeds the directory, so a new migration must trigger a rebuild.
    println!("cargo:rerun-if-changed=migrations");
}
