<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; style-src 'unsafe-inline'; img-src data:"
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex" />
    <meta name="color-scheme" content="light dark" />
    <meta property="og:title" content="Join a home on Hallway" />
    <meta
      property="og:description"
      content="Chores, bills, shopping and dates, shared with the people you live with."
    />
    <link rel="icon" href="data:," />
    <title>Join a home on Hallway</title>
    <style>
      :root {
        --background: #f4f6fb;
        --surface: #ffffff;
        --on-surface: #141a26;
        --on-surface-variant: #5a6478;
        --primary: #1d5fe0;
        --on-primary: #ffffff;
        --primary-container: #dee9ff;
        --on-primary-container: #0b3a94;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #11141b;
          --surface: #1c212b;
          --on-surface: #eef1f7;
          --on-surface-variant: #9ea8bc;
          --primary: #8db4ff;
          --on-primary: #06265f;
          --primary-container: #1e3768;
          --on-primary-container: #d5e3ff;
        }
      }
      * {
        box-sizing: border-box;
        margin: 0;
      }
      body {
        display: grid;
        min-height: 100svh;
        place-items: center;
        padding: 32px 16px;
        background: var(--background);
        color: var(--on-surface);
        font:
          1rem/1.4 Figtree,
          system-ui,
          sans-serif;
        text-align: center;
      }
      main {
        display: grid;
        gap: 20px;
        width: 100%;
        max-width: 24rem;
      }
      section {
        display: grid;
        gap: 12px;
      }
      svg {
        justify-self: center;
      }
      h1 {
        font-size: 1.75rem;
        line-height: 1.2;
        text-wrap: balance;
      }
      h2 {
        font-size: 0.9375rem;
      }
      p {
        color: var(--on-surface-variant);
        text-wrap: balance;
      }
      .card {
        gap: 8px;
        padding: 16px;
        border-radius: 16px;
        background: var(--surface);
      }
      .code {
        margin-bottom: 4px;
        color: var(--on-surface);
        font-size: 2.125rem;
        font-weight: 700;
        letter-spacing: 0.2em;
        text-indent: 0.2em;
        overflow-wrap: anywhere;
        -webkit-user-select: all;
        user-select: all;
      }
      .stores {
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
      }
      a {
        flex: 1 1 9rem;
        padding: 15px 16px;
        border-radius: 16px;
        background: var(--primary-container);
        color: var(--on-primary-container);
        font-weight: 600;
        text-decoration: none;
      }
      a.primary {
        background: var(--primary);
        color: var(--on-primary);
      }
      a:active {
        opacity: 0.8;
      }
      a:focus-visible {
        outline: 3px solid var(--primary);
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <main>
      <svg
        width="160"
        height="152"
        viewBox="0 0 160 152"
        role="img"
        aria-label="Hallway"
      >
        <circle cx="80" cy="76" r="70" fill="var(--primary-container)" />
        <path d="M26 68 80 24l54 44v68H26z" fill="var(--surface)" />
        <path
          d="M18 75 80 24l62 51"
          fill="none"
          stroke="var(--primary)"
          stroke-width="9"
          stroke-linecap="round"
          stroke-linejoin="round"
        />
        <circle cx="80" cy="64" r="9" fill="#c6a9f7" />
        <rect x="37" y="86" width="19" height="19" rx="6" fill="#ffc65c" />
        <rect x="104" y="86" width="19" height="19" rx="6" fill="#7ddcb0" />
        <path d="M66 136v-33a14 14 0 0 1 28 0v33z" fill="var(--primary)" />
        <path
          d="M7 136h146"
          stroke="var(--on-surface)"
          stroke-width="3"
          stroke-linecap="round"
        />
      </svg>
      {{if .Code}}
      <section>
        <h1>You’re invited to a home on Hallway</h1>
        <p>
          Chores, bills, shopping and dates, shared with the people you live
          with.
        </p>
      </section>
      <section class="card">
        <p>Your invite code</p>
        <p class="code" translate="no">{{.Code}}</p>
        <a class="primary" href="hallway://join/{{.Code}}">Open in Hallway</a>
      </section>
      {{else}}
      <section>
        <h1>This invite link is incomplete</h1>
        <p>
          Ask your housemate to send it again, or to tell you the 6-character
          code.
        </p>
      </section>
      {{end}}
      <section>
        <h2>New to Hallway?</h2>
        <p>
          Install the app, sign in and choose “Join with code”. It’s free to
          start, with no card.
        </p>
        {{if or .AppStoreURL .PlayStoreURL}}
        <div class="stores">
          {{with .AppStoreURL}}
          <a href="{{.}}">App Store</a>
          {{end}} {{with .PlayStoreURL}}
          <a href="{{.}}">Google Play</a>
          {{end}}
        </div>
        {{end}}
      </section>
    </main>
  </body>
</html>
