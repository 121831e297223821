//! Long tests that break things on purpose. `npm run test:faults` runs them.

mod killed_instance;
mod outages;
mod slow_clients;
