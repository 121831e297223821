use std::sync::Arc;

use reqwest::Url;
use tokio::{
    io::copy_bidirectional,
    net::{TcpListener, TcpStream},
    sync::watch,
};

/// Forwards a loopback port to a service, and can cut every connection to simulate an outage.
pub struct TcpProxy {
    /// The service's URL with the proxy's address in it.
    pub url: String,
    is_cut: Arc<watch::Sender<bool>>,
}

impl TcpProxy {
    pub async fn start(service_url: &str) -> Self {
        let mut url = Url::parse(service_url).unwrap();
        let service_address = format!("{}:{}", url.host_str().unwrap(), url.port().unwrap());
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port()))
            .unwrap();

        let is_cut = Arc::new(watch::Sender::new(false));
        let proxy = Self {
            url: url.into(),
            is_cut: is_cut.clone(),
        };
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(forward_until_cut(
                    client,
                    service_address.clone(),
                    is_cut.subscribe(),
                ));
            }
        });
        proxy
    }

    pub fn cut(&self) {
        self.is_cut.send_replace(true);
    }

    pub fn restore(&self) {
        self.is_cut.send_replace(false);
    }
}

async fn forward_until_cut(
    mut client: TcpStream,
    service_address: String,
    mut is_cut: watch::Receiver<bool>,
) {
    let forward = async {
        let mut service = TcpStream::connect(service_address).await?;
        client.set_nodelay(true)?;
        service.set_nodelay(true)?;
        copy_bidirectional(&mut client, &mut service).await
    };
    tokio::select! {
        biased;
        _ = is_cut.wait_for(|is_cut| *is_cut) => {}
        _ = forward => {}
    }
}
