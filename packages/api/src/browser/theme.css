:root {
  --text-font: Barlow, system-ui, sans-serif;
  --display-font: "Barlow Semi Condensed", system-ui, sans-serif;
  --radius: 14px;

  --page: #ffffff;
  --card: #ffffff;
  --muted-surface: #f1f5f9;
  --text: #0f172a;
  --muted-text: #475569;
  --border: #e2e8f0;
  --primary: #15803d;
  --on-primary: #ffffff;
  --warning-surface: #fef3c7;
  --warning-text: #78350f;

  --sky: #d7e9f3;
  --sun: #fffaf0;
  --far-sand: #efdab4;
  --far-shade: #dfbd8c;
  --middle-sand: #e8c48c;
  --slip-face: #c4763a;
  --near-sand: #f3dcb0;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0a0a0a;
    --card: #171717;
    --muted-surface: #262626;
    --text: #f5f5f5;
    --muted-text: #a8b3c4;
    --border: #2e2e2e;
    --primary: #22c55e;
    --on-primary: #0a0a0a;
    --warning-surface: #422006;
    --warning-text: #fde68a;

    --sky: #111c30;
    --sun: #e2e8f0;
    --far-sand: #453c36;
    --far-shade: #322c2b;
    --middle-sand: #6b563f;
    --slip-face: #3d2a1d;
    --near-sand: #7f684b;
  }
}
