.duty-card .row {
  align-items: start;
}

.roster-day {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: start;
  gap: 12px;
}

.roster-day time {
  display: grid;
  justify-items: center;
  width: 2.75rem;
  padding: 5px 0;
  border-radius: 12px;
  background: var(--sunken);
  color: var(--muted);
  font-size: 0.75rem;
  line-height: 1.2;
}

.roster-day time b {
  color: var(--ink);
  font-size: 1.125rem;
  font-weight: 900;
}

.roster-day > div {
  display: grid;
  gap: 4px;
}

.rating {
  display: flex;
  align-items: center;
  gap: 4px;
  margin-right: 4px;
}

.rating svg {
  width: 1.125rem;
  fill: var(--brand);
  stroke: var(--star);
}

.gallery {
  display: flex;
  gap: 8px;
  overflow-x: auto;
}

.gallery a {
  flex: none;
}

.hours {
  gap: 0;
  padding: 6px;
}

.hours div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 7px 10px;
  border-radius: 12px;
}

.hours dd {
  flex: none;
  color: var(--muted);
  text-align: right;
}

.hours .today {
  background: var(--tint);
  font-weight: 700;
}

.hours .today dd {
  color: inherit;
}
