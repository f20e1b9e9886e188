/**
 * Renders the page behind an invite link, since messengers link https URLs but not the app's
 * scheme. `code` comes from `parseInviteCode`, so it holds only letters and digits.
 */
export function renderJoinPage(code: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta property="og:title" content="Join a folder on Tuckaway" />
    <meta property="og:description" content="Save it now. Find it when you need it." />
    <title>Join a folder on Tuckaway</title>
    <style>
      body {
        display: grid;
        place-items: center;
        min-height: 100vh;
        margin: 0;
        background: linear-gradient(#0f172a, #1e1b4b, #312e81);
        color: #f8fafc;
        font: 16px/1.5 system-ui, sans-serif;
        text-align: center;
      }
      main { max-width: 22rem; padding: 24px; }
      h1 { margin: 0; font-size: 28px; line-height: 1.2; }
      p { color: #cbd5e1; }
      a {
        display: block;
        margin: 28px 0;
        padding: 14px;
        border-radius: 16px;
        background: #9f6efa;
        color: #0f172a;
        font-weight: 700;
        text-decoration: none;
      }
      code {
        display: block;
        padding: 14px;
        border: 1px solid #334155;
        border-radius: 16px;
        background: #1e293b;
        font-size: 26px;
        letter-spacing: 0.2em;
        user-select: all;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>You’re invited to a folder</h1>
      <p>Join it on Tuckaway to see its saves and add your own.</p>
      <a href="tuckaway://join/${code}">Open in Tuckaway</a>
      <p>Or open Folders in the app and join with this code:</p>
      <code>${code}</code>
    </main>
  </body>
</html>
`;
}
