@media (prefers-color-scheme: dark) { :root { --background: #0b0c0b; --surface: #1b1d1b; --text: #f3f1ec; --secondary: #9da09a; --accent: #5fd6a2; } }
* { box-sizing: border-box; margin: 0; }
body { display: flex; flex-direction: column; gap: 16px; max-width: 460px; min-height: 100vh; min-height: 100dvh; margin: 0 auto; padding: 20px 16px 12px; background: var(--background); color: var(--text); font: 0.9375rem/1.35 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
svg { flex: none; fill: none; stroke: currentColor; stroke-linecap: round; stroke-linejoin: round; }
header { display: flex; align-items: center; gap: 8px; font-size: 22px; font-weight: 600; letter-spacing: -0.4px; }
.logo { width: 28px; color: var(--accent); }
main { display: grid; flex: 1; align-content: start; gap: 16px; }
.card { position: relative; overflow: hidden; padding: 20px; border-radius: 22px; color: #fff; }
.card h1 { display: flex; align-items: center; gap: 8px; font-size: 1em; font-weight: 500; }
.card h1 svg { width: 1.25em; }
.watermark { position: absolute; top: -23px; right: -35px; width: 200px; opacity: 0.09; }
.amount { margin: 2px 0 8px; font-size: min(44px, 12vw); font-weight: 600; letter-spacing: -1.2px; }
.amount small { font-size: 0.6em; letter-spacing: 0; opacity: 0.8; }
.check-time { font-size: 0.8125rem; opacity: 0.8; }
dl { padding: 8px 16px; border-radius: 22px; background: var(--surface); }
dl div { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 16px; padding: 8px 0; }
dt { color: var(--secondary); }
dd, strong { color: var(--text); font-weight: 500; }
.note, footer { color: var(--secondary); text-align: center; }
.note { padding: 0 8px; }
.error { display: grid; justify-items: center; gap: 8px; padding: 18vh 0 8px; text-align: center; }
.error svg { width: 64px; margin-bottom: 8px; padding: 17px; border-radius: 50%; background: var(--surface); }
.error h1 { font-size: 1.375rem; font-weight: 600; letter-spacing: -0.4px; }
.button { padding: 17px; border-radius: 99px; background: var(--text); color: var(--background); font-size: 1.0625rem; font-weight: 600; text-align: center; text-decoration: none; }
footer { font-size: 0.8125rem; }
footer a { display: inline-block; padding: 14px 0; color: var(--accent); }
