.panel {
  --text-scale: 1;
  position: absolute;
  inset: 32px 0 0;
  overflow-y: auto;
  padding: 16px;
  background: theme('colors.navy-wash');
  font-size: 14px;
  overflow-wrap: anywhere;
}

.side-by-side .panel {
  position: static;
  flex: 0 1 800px;
  padding: 24px 28px 24px 4px;
  background: none;
}

.panel h1 {
  color: theme('colors.navy-deep');
  font: 24px Manrope-ExtraBold;
}

.panel-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  gap: 0 14px;
}

.panel section {
  display: grid;
  gap: 8px;
  margin-top: 14px;
  padding: 16px;
  border-radius: 18px;
  background: white;
}

.panel h2 {
  color: theme('colors.teal');
  font: 12px Manrope-ExtraBold;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.panel b {
  display: block;
  color: theme('colors.navy-deep');
  font: 14px/20px Manrope-Bold;
}

.panel small {
  display: block;
  color: theme('colors.secondary');
  font-size: 13px;
}

.panel a {
  text-decoration: underline;
}

.panel label,
.panel summary,
.panel .entry {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 32px;
}

.panel summary {
  padding: 6px 0;
  cursor: pointer;
}

.panel :is(select, input[type='range']) {
  flex: none;
  width: 170px;
}

.panel :is(select, button, code) {
  flex: none;
  padding: 6px 12px;
  border-radius: 16px;
  background: theme('colors.panel');
  color: theme('colors.navy');
  font: 13px/20px Manrope-Bold;
}

.panel button:hover:enabled {
  background: theme('colors.navy');
  color: white;
}

.panel button:disabled {
  opacity: 0.5;
}

.panel code {
  background: theme('colors.gold-tint');
  font-size: 16px;
  letter-spacing: 1px;
  user-select: all;
}

.panel input {
  min-width: 20px;
  height: 20px;
  accent-color: theme('colors.navy');
}

.panel [role='alert'] {
  color: theme('colors.error');
}

.panel .mails {
  max-height: 300px;
  overflow-y: auto;
}

.panel .mails:has([open]) {
  max-height: 600px;
}

.panel details + details {
  border-top: 1px solid theme('colors.panel');
}

.panel details p {
  white-space: pre-wrap;
}

.panel iframe {
  width: 100%;
  height: 440px;
  border-radius: 12px;
}
