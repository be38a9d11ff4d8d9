.card {
  display: grid;
  gap: 12px;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 2px 10px var(--shadow);
}

.panel .card {
  box-shadow: inset 0 0 0 1px var(--line);
}

.rows {
  gap: 0;
  padding: 0;
}

.rows > * {
  padding: 12px 16px;
}

.rows > * + * {
  border-top: 1px solid var(--line);
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.row > svg {
  color: var(--muted);
}

.row-text {
  display: grid;
  flex: 1;
  align-content: center;
  justify-items: start;
  gap: 2px;
  min-height: 44px;
}

.row-text b {
  font-size: 1rem;
  line-height: 1.31;
}

.row-text .badge {
  margin-top: 4px;
}

.button,
.more {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 44px;
  color: var(--link);
  font-weight: 700;
}

.button {
  padding: 0 14px;
  border-radius: 12px;
  background: var(--tint);
}

.button svg,
.more svg {
  width: 1.125rem;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.actions .button {
  flex: 1;
  min-width: max-content;
}

.row .actions span {
  display: none;
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 4px 8px;
  border-radius: 8px;
  font-size: 0.75rem;
  font-weight: 700;
  line-height: 1rem;
}

.badge svg {
  width: 0.875rem;
  height: 0.875rem;
}

.banner {
  display: flex;
  gap: 8px;
  padding: 10px 12px;
  border-radius: 12px;
}

.tile,
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 12px;
  font-weight: 900;
}

.avatar {
  border-radius: 50%;
  object-fit: cover;
}

.thumbnail {
  flex: none;
  width: 92px;
  height: 76px;
  border-radius: 12px;
  background: var(--sunken);
  object-fit: cover;
}

.sign {
  background: var(--signFill);
  color: var(--sign);
  font-size: 26px;
}

.primary {
  background: var(--action);
  color: var(--onBrand);
}

.link {
  background: var(--tint);
  color: var(--link);
}

.muted {
  background: var(--sunken);
  color: var(--muted);
}

.ok {
  background: var(--okFill);
  color: var(--ok);
}

.bad {
  background: var(--badFill);
  color: var(--bad);
}

.warn {
  background: var(--warnFill);
  color: var(--warn);
}

.info {
  background: var(--infoFill);
  color: var(--info);
}
