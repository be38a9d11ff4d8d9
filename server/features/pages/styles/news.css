.byline {
  justify-content: space-between;
  padding-bottom: 16px;
  border-bottom: 1px solid var(--line);
}

.profile {
  background: var(--surface);
}

.profile .band img {
  width: 270px;
  margin: 12px auto 0;
}

.profile .panel {
  gap: 12px;
  padding-top: 0;
  background: none;
}

.profile .avatar {
  width: 112px;
  height: 112px;
  margin-top: -40px;
  border: 4px solid var(--surface);
  font-size: 2rem;
}

.prose {
  font-size: 1.125rem;
  line-height: 1.61;
}

.prose > * + *,
.prose blockquote > * + * {
  margin-top: 16px;
}

.prose > * + :is(h2, h3) {
  margin-top: 28px;
}

.prose > :is(h2, h3) + * {
  margin-top: 8px;
}

.prose h2 {
  font-size: 1.375rem;
}

.prose h3 {
  font-size: 1.125rem;
  font-weight: 900;
}

.prose a {
  color: var(--link);
  text-decoration: underline;
  text-underline-offset: 3px;
}

.prose :is(ul, ol) {
  padding-left: 1.5em;
}

.prose .dash {
  list-style-type: '–\2002';
}

.prose li + li {
  margin-top: 6px;
}

.prose li::marker {
  color: var(--link);
  font-weight: 700;
}

.prose img {
  width: 100%;
  border-radius: 16px;
  background: var(--sunken);
}

.prose figcaption {
  margin-top: 8px;
}

.prose hr {
  width: 48px;
  height: 4px;
  margin: 28px auto;
  border: 0;
  border-radius: 2px;
  background: var(--brand);
}

.quote {
  padding: 12px 20px 20px;
  border-radius: 16px;
  background: var(--tint);
}

.quote .quote {
  padding: 0;
}

.quote svg {
  display: block;
  width: 40px;
  height: 40px;
  margin-left: -8px;
  color: var(--brand);
}

.quote blockquote {
  font-size: 1.4375rem;
  font-style: italic;
  line-height: 1.35;
}
