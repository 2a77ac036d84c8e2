:root {
  color-scheme: light dark;
  --background: #f5f5f2;
  --surface: #ffffff;
  --border: #e3e4e0;
  --text: #14161a;
  --text-secondary: #5b6270;
  --accent: #1b7430;
  --on-accent: #ffffff;
  --accent-surface: #e6f4ea;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #101014;
    --surface: #1a1c22;
    --border: #23262f;
    --text: #ffffff;
    --text-secondary: #a8a8b3;
    --accent: #4cc76e;
    --on-accent: #07140b;
    --accent-surface: #16281d;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 512px;
  margin: auto;
  padding: 20px 16px 32px;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.5 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 16px;
  font-size: 22px;
  font-weight: 800;
}

svg {
  fill: var(--accent);
}

main {
  overflow: clip;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
}

h1 {
  font-size: 26px;
  font-weight: 800;
  line-height: 1.2;
}

footer {
  margin-top: 20px;
  color: var(--text-secondary);
  font-size: 14px;
  text-align: center;
}

.cover {
  display: block;
  width: 100%;
  background: var(--accent-surface);
}

img.cover {
  aspect-ratio: 3 / 2;
  object-fit: cover;
}

.content {
  display: flex;
  flex-direction: column;
  gap: 14px;
  padding: 20px;
}

.secondary {
  color: var(--text-secondary);
}

.description {
  white-space: pre-line;
}

.stores {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.stores:empty {
  display: none;
}

.code {
  padding: 12px;
  border: 1px dashed var(--accent);
  border-radius: 14px;
  font:
    700 28px ui-monospace,
    monospace;
  letter-spacing: 4px;
  text-align: center;
  user-select: all;
}

.button {
  flex-grow: 1;
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  color: var(--text);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  white-space: nowrap;
}

.button.primary {
  position: sticky;
  bottom: 16px;
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.button:active {
  opacity: 0.7;
}
