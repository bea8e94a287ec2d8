export const DAMAGED_PLUG_IMAGE = {
  width: 900,
  height: 1200,
  mimeType: 'image/jpeg',
  markup: `
    <defs>
      <linearGradient id="desk" x2="1" y2="1">
        <stop stop-color="#B08A5F"/><stop offset="1" stop-color="#6F4E2E"/>
      </linearGradient>
      <radialGradient id="scorch">
        <stop stop-color="#2B1708"/><stop offset="1" stop-color="#8A5A1E" stop-opacity="0"/>
      </radialGradient>
    </defs>
    <rect width="900" height="1200" fill="url(#desk)"/>
    <g fill="none">
      <path d="M450 700C450 900 380 1000 520 1220" stroke="#E7E5E4" stroke-width="64"/>
      <path d="M440 860L433 950" stroke="#44403C" stroke-width="66"/>
      <path d="M422 858L415 950" stroke="#92400E" stroke-width="16"/>
      <path d="M440 858L433 952" stroke="#65A30D" stroke-width="16"/>
      <path d="M458 860L451 953" stroke="#2563EB" stroke-width="16"/>
    </g>
    <path d="M370 200H530Q600 200 630 280L710 560Q740 730 580 730H320Q160 730 190 560L270 280Q300 200 370 200Z" fill="#F5F5F4"/>
    <circle cx="575" cy="565" r="120" fill="url(#scorch)"/>
    <g fill="#C9A227">
      <rect x="428" y="280" width="44" height="100" rx="6"/>
      <rect x="280" y="545" width="90" height="42" rx="6"/>
      <rect x="530" y="545" width="90" height="42" rx="6"/>
    </g>
    <circle cx="450" cy="480" r="24" fill="#A8A29E"/>`,
};

export const LOGO_IMAGE = {
  width: 400,
  height: 400,
  mimeType: 'image/png',
  markup: `
    <rect width="400" height="400" rx="90" fill="#0F766E"/>
    <path d="M225 60L110 225H185L165 340L290 170H210Z" fill="#FDE68A"/>`,
};
