/** Each fault's name in the address, its label in the panel, and its values. The first is the default. */
const FAULTS = {
  haptics: ['Haptic engine', ['normal', 'unsupported']],
  phone: ['Phone', ['iphone', 'android']],
  cloud: [
    'Cloud stand-in',
    ['normal', 'slow', 'offline', 'refusing', 'full', 'signed-out', 'no-folder', 'folder-lost'],
  ],
  storage: ['Storage', ['normal', 'full', 'unreadable']],
  library: ['Generated patterns', ['0', '20', '2000']],
} as const;

type Fault = keyof typeof FAULTS;

export function fault<Name extends Fault>(name: Name): (typeof FAULTS)[Name][1][number] {
  return (new URLSearchParams(location.search).get(name) ??
    FAULTS[name][1][0]) as (typeof FAULTS)[Name][1][number];
}

/** Puts the switches beside the phone. Changing one reloads the app with it in the address. */
export function showFaultPanel(): void {
  const panel = Object.assign(document.createElement('aside'), { id: 'faults' });
  for (const [name, [title, values]] of Object.entries(FAULTS)) {
    const select = document.createElement('select');
    const current = fault(name as Fault);
    for (const value of new Set([...values, current]))
      select.add(new Option(value, value, false, value === current));
    select.onchange = (): void => {
      const query = new URLSearchParams(location.search);
      query.set(name, select.value);
      location.search = query.toString();
    };
    panel.appendChild(document.createElement('label')).append(title, select);
  }
  document.documentElement.append(panel);
}
