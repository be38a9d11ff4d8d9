.container {
  width: 100%;
  max-width: 1032px;
  margin-inline: auto;
  padding-inline: 16px;
}

.masthead {
  border-bottom: 1px solid var(--line);
  background: var(--surface);
}

.masthead .container,
.band .container {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 60px;
}

.masthead .button {
  flex: none;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  font-size: 1.25rem;
  font-weight: 700;
}

.brand img {
  flex: none;
}

.brand span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding-block: 20px;
  color: var(--muted);
  font-size: 0.8125rem;
}

.footer a {
  padding: 13px 10px;
}

.band {
  overflow: hidden;
  border-radius: 0 0 30px 30px;
  background: linear-gradient(var(--action), var(--brand));
  color: var(--onBrand);
  font-weight: 700;
}

.band .container div {
  padding-block: 20px;
}

.band h1 {
  font-size: clamp(1.375rem, 4.5vw, 2.5rem);
}

.band .container img {
  flex: none;
  align-self: end;
  width: clamp(140px, 42%, 270px);
  margin-top: 16px;
}

.columns,
.column {
  display: grid;
  align-items: start;
  gap: 24px;
}

.columns {
  padding-top: 20px;
}

section,
.facts {
  display: grid;
  gap: 12px;
}

section > .card + h2 {
  margin-top: 12px;
}

.inline {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.panel > .inline:not(:has(*)) {
  display: none;
}

.cover {
  width: 100%;
  max-height: 420px;
  aspect-ratio: 4 / 3;
  background: var(--sunken);
  object-fit: cover;
}

.panel {
  position: relative;
  display: grid;
  align-content: center;
  gap: 16px;
  padding: 20px;
  background: var(--surface);
}

.hero .panel {
  padding-inline: 16px;
}

.cover + .panel {
  margin-top: -20px;
  border-radius: 20px 20px 0 0;
}

.overline + h1 {
  margin-top: 4px;
}

.notice {
  display: grid;
  align-content: center;
  gap: 12px;
  max-width: 440px;
  height: 100%;
  margin: auto;
  padding: 32px 24px;
}

.notice h1 {
  margin-top: 8px;
  font-size: 1.375rem;
}

.notice .button {
  min-width: 220px;
  min-height: 56px;
  margin-top: 12px;
  font-size: 1.0625rem;
}

@media (min-width: 800px) {
  h1 {
    font-size: 2.25rem;
  }

  .columns {
    grid-template-columns: 1fr 1fr;
    gap: 32px;
    padding-top: 32px;
  }

  .columns > :only-child {
    grid-column: 1 / -1;
    width: 760px;
    margin-inline: auto;
  }

  .hero,
  .sheet {
    overflow: hidden;
    margin: 32px auto 0;
    border-radius: 20px;
    box-shadow: 0 2px 10px var(--shadow);
  }

  .sheet {
    width: 760px;
  }

  .hero {
    display: grid;
    grid-auto-columns: 1fr;
    grid-auto-flow: column;
    width: min(100% - 32px, 1000px);
  }

  .hero + .columns > :only-child {
    width: 100%;
  }

  .hero .cover {
    height: 100%;
    max-height: none;
  }

  .hero .panel {
    padding: 32px;
  }

  .sheet .panel {
    padding: 36px 48px 44px;
  }

  .cover + .panel {
    margin-top: 0;
    border-radius: 0;
  }
}
