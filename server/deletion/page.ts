import { Eta } from 'eta';
import { type Palette, PALETTES } from '@/constants/palette';
import type { ApiErrorCode } from '@/schemas/api/errors';
import { LANGUAGES, textsIn } from '../texts';

export interface DeletionPage {
  step: 'email' | 'code' | 'done';
  email?: string;
  problem?: ApiErrorCode;
}

function variables(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

const STYLE = `
  :root { color-scheme: light dark; ${variables(PALETTES.light)} }
  @media (prefers-color-scheme: dark) { :root { ${variables(PALETTES.dark)} } }
  * { box-sizing: border-box; }
  body { margin: 0; min-height: 100vh; padding: 2rem 1rem; font: 1rem/1.5 system-ui, sans-serif; color: var(--ink);
    background: linear-gradient(160deg, var(--backdrop-from), var(--backdrop-to)); overflow-wrap: anywhere; }
  main { max-width: 30rem; margin: auto; padding: 1.5rem; border-radius: 1.5rem; background: var(--card); }
  h1 { margin: 0; font-size: 1.5rem; line-height: 1.25; }
  label { display: block; font-weight: 600; }
  input, button { width: 100%; min-height: 3rem; padding: 0 1rem; border-radius: 1rem; font: inherit; }
  input { margin-top: 0.25rem; border: 1px solid var(--outline); background: none; color: inherit; }
  button { margin-top: 1rem; border: 0; font-weight: 600; background: var(--primary); color: var(--on-primary); }
  button.danger { background: var(--danger); color: var(--card); }
  a { display: inline-block; padding: 0.75rem; color: var(--ink); }
  nav { text-align: center; }
  .note { color: var(--muted); }
  #problem { margin: 0.5rem 0 0; color: var(--danger); }
`;

const eta = new Eta();
const template = eta.compile(`<!doctype html>
<html lang="<%= it.language %>">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title><%= it.t('deletion.title') %></title>
  <link rel="icon" href="data:,">
  <style>${STYLE}</style>
</head>
<body>
<main>
  <h1><%= it.t('deletion.title') %></h1>
  <p><%= it.t(it.step === 'done' ? 'deletion.done' : 'deletion.removed') %></p>
  <p class="note"><%= it.t('deletion.kept') %></p>
  <p class="note"><%= it.t('deletion.subscription') %></p>
  <% if (it.step !== 'done') { %>
  <form method="post" action="?lang=<%= it.language %>">
    <% if (it.step === 'email') { %>
    <label><%= it.t('deletion.email') %>
      <input name="email" value="<%= it.email %>" inputmode="email" autocomplete="email" autocapitalize="none"
        aria-describedby="problem" required>
    </label>
    <% } else { %>
    <p><%= it.t('deletion.sent', { email: it.email }) %></p>
    <input name="email" value="<%= it.email %>" type="hidden">
    <label><%= it.t('deletion.code') %>
      <input name="code" inputmode="numeric" autocomplete="one-time-code" aria-describedby="problem" required>
    </label>
    <% } %>
    <p id="problem" role="alert"><%= it.problem %></p>
    <% if (it.step === 'email') { %>
    <button><%= it.t('deletion.send') %></button>
    <% } else { %>
    <button class="danger"><%= it.t('deletion.confirm') %></button>
    <a href="?lang=<%= it.language %>"><%= it.t('deletion.again') %></a>
    <% } %>
  </form>
  <% } %>
</main>
<nav>
  <% for (const [tag, name] of it.languages) { %><a href="?lang=<%= tag %>" lang="<%= tag %>"><%= name %></a><% } %>
</nav>
</body>
</html>`);

export function renderDeletionPage(language: string, { step, email = '', problem }: DeletionPage): string {
  const t = textsIn(language);
  return eta.render(template, {
    t,
    language,
    languages: LANGUAGES.map((tag) => [tag, textsIn(tag)('languageName')]),
    step,
    email,
    problem: problem ? t([`deletion.problems.${problem}`, 'deletion.problems.other']) : '',
  });
}
