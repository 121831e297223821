mod attendees;
mod plans;
