export type Channel = 'tel' | 'sms' | 'mailto';

/** A link that carries the address and nothing else: no dialler code, no extension, no mail header. */
export function contactUrl(channel: Channel, address: string): string {
  if (channel === 'mailto') return `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
  const [number = ''] = /[\d+][^\p{L},;#*]*/u.exec(address.normalize('NFKC')) ?? [];
  // In +44 (0)20…, the zero is dialled only without the country code.
  return `${channel}:${number.replace(/^(\+.*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}
