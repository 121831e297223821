/* Components of the staff console. */

.site-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
  padding: 16px max(20px, calc(50% - 520px));
  border-radius: 0 0 32px 32px;
  background: var(--surface);
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  color: inherit;
  font-size: 20px;
  font-weight: 700;
  text-decoration: none;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  padding: 4px;
  border-radius: 26px;
  background: var(--background);
}
.tabs a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 18px;
  border-radius: 22px;
  color: var(--text-muted);
  font-size: 14px;
  font-weight: 700;
  text-decoration: none;
}
.tabs a[aria-current] {
  background: var(--text);
  color: var(--on-inverse);
}
.count {
  min-width: 22px;
  padding: 0 6px;
  border-radius: 11px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 12px;
  line-height: 22px;
  text-align: center;
}

.content {
  max-width: 1080px;
  margin: 0 auto;
  padding: 28px 20px 64px;
}
.card {
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
}
.dialog {
  width: min(420px, 100% - 40px);
  margin: 12vh auto;
  background: radial-gradient(
      circle at top right,
      var(--accent-soft),
      transparent 260px
    ),
    var(--surface);
}
.empty {
  padding-block: 40px;
  color: var(--text-muted);
  text-align: center;
}

.list {
  padding-block: 4px;
  list-style: none;
}
.list > li {
  padding-block: 14px;
}
.list > li + li {
  border-top: 1px solid var(--border);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 20px;
  border: 0;
  border-radius: 22px;
  background: var(--tone-soft, var(--surface-muted));
  color: var(--tone, var(--text));
  font: inherit;
  font-size: 14px;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.96);
}
.button:active {
  opacity: 0.7;
}
.button.primary {
  background: var(--accent);
  color: var(--on-accent);
}
.button.inverse {
  background: var(--text);
  color: var(--on-inverse);
}
button.button.danger {
  background: var(--danger);
  color: var(--on-inverse);
}

.tag {
  padding: 2px 12px;
  border-radius: 14px;
  background: var(--tone-soft);
  color: var(--tone);
  font-size: 13px;
  font-weight: 700;
}
.banner {
  padding: 14px 20px;
  border-radius: 16px;
  background: var(--tone-soft);
  color: var(--tone);
}
.banner a {
  color: inherit;
}
.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  font-size: 13px;
  font-weight: 700;
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
}
.time {
  width: 88px;
  text-align: center;
}
.avatar {
  width: 48px;
  height: 48px;
  border-radius: 50%;
}

.case {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 290px;
  gap: 24px;
}
.case-sidebar {
  padding-left: 24px;
  border-left: 1px solid var(--border);
}
.actions .button {
  width: 100%;
}
.confirmation {
  margin: 8px 0;
  padding: 16px;
  border-radius: 16px;
  background: var(--background);
}

.popover {
  position: relative;
}
.popover > .card {
  position: absolute;
  right: 0;
  z-index: 1;
  width: 260px;
  margin-top: 8px;
  box-shadow: 0 8px 32px #0004;
}

.snapshot {
  padding: 16px 20px;
  border-radius: 16px;
  background: var(--background);
}
.photo {
  display: block;
  height: 120px;
  max-width: 100%;
  border-radius: 12px;
  object-fit: cover;
}
.disclosure {
  padding-block: 4px;
  color: var(--secondary);
  font-size: 13px;
  font-weight: 700;
}
.messages {
  margin-top: 8px;
  padding: 0;
  list-style: none;
}
.message {
  align-self: flex-start;
  max-width: 85%;
  padding: 8px 16px;
  border: 1px solid var(--border);
  border-radius: 18px 18px 18px 4px;
  background: var(--surface);
}
.message.from-reporter {
  align-self: flex-end;
  border-color: transparent;
  border-radius: 18px 18px 4px;
  background: var(--accent-soft);
}
.report {
  display: grid;
  gap: 4px;
}

.statistics {
  display: flex;
  gap: 8px;
}
.statistics > div {
  flex: 1;
  padding: 8px 4px;
  border-radius: 16px;
  background: var(--background);
  text-align: center;
}
.statistics dt {
  color: var(--text-muted);
  font-size: 12px;
}
.statistics dd {
  font-size: 20px;
  font-weight: 700;
}
.facts {
  display: grid;
  grid-template-columns: max-content minmax(0, 1fr);
  gap: 8px 24px;
}
.facts dt {
  color: var(--text-muted);
}

@media (max-width: 760px) {
  .tabs {
    order: 1;
    width: 100%;
    justify-content: space-between;
  }
  .tabs a {
    padding: 0 12px;
    font-size: 13px;
  }
  .card {
    padding-inline: 16px;
  }
  .case {
    grid-template-columns: minmax(0, 1fr);
  }
  .case-sidebar {
    padding: 16px 0 0;
    border-top: 1px solid var(--border);
    border-left: 0;
  }
  .popover > .card {
    position: static;
    box-shadow: none;
  }
}
