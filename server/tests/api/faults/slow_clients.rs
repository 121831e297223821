use std::time::Duration;

use sqlx::PgPool;
use tokio::{
    io::{AsyncReadExt, AsyncWriteExt},
    net::TcpStream,
    time::timeout,
};

use crate::support::TestServer;

/// Sends `partial_request`, then reads until the server closes the connection.
async fn read_until_closed(server: &TestServer, partial_request: &str) -> String {
    let mut stream = TcpStream::connect(server.client.base_url.trim_start_matches("http://"))
        .await
        .unwrap();
    stream.write_all(partial_request.as_bytes()).await.unwrap();
    let mut response = Vec::new();
    let read = timeout(Duration::from_secs(120), stream.read_to_end(&mut response));
    read.await
        .expect("server kept the connection open")
        .unwrap();
    String::from_utf8_lossy(&response).into_owned()
}

#[sqlx::test(migrations = false)]
#[ignore = "long"]
async fn connection_with_unfinished_headers_is_closed(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    let response = read_until_closed(&server, "GET /health HTTP/1.1\r\nHost: test\r\n").await;

    assert_eq!(response, "");
}

#[sqlx::test(migrations = false)]
#[ignore = "long"]
async fn request_with_an_unfinished_body_gets_408(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let request = "POST /auth/login HTTP/1.1\r\nHost: test\r\nContent-Length: 100\r\n\r\n{";

    let response = read_until_closed(&server, request).await;

    assert!(response.starts_with("HTTP/1.1 408"), "{response}");
}

#[sqlx::test(migrations = false)]
#[ignore = "long"]
async fn socket_that_answers_no_ping_is_closed(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let token = server.create_user().await.client.token.unwrap();
    let handshake = format!(
        "GET /ws HTTP/1.1\r\nHost: test\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\
         Sec-WebSocket-Version: 13\r\nSec-WebSocket-Key: dGhlIHNhbXBsZSBub25jZQ==\r\n\
         Sec-WebSocket-Protocol: tonaseki.v1, bearer.{token}\r\n\r\n"
    );

    let response = read_until_closed(&server, &handshake).await;

    assert!(response.ends_with("idle_timeout"), "{response}");
}
