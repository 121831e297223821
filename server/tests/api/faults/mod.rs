//! Long-running fault injection tests. `npm run test:faults` runs them.

mod killed_instance;
mod outages;
mod slow_clients;
