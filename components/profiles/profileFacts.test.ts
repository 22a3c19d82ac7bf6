import { PRESETS } from '@/constants/presets';
import type { ComponentRule, Profile } from '@/types/profile';

import { listProfileFacts } from './profileFacts';

function editBalanced(editRule: (rule: ComponentRule) => Partial<ComponentRule>): Profile {
  const rules = PRESETS.balanced.rules.map((rule) => ({ ...rule, ...editRule(rule) }));
  return { ...PRESETS.balanced, rules };
}

describe('listProfileFacts', () => {
  it('gives the threshold and the interval', () => {
    expect(listProfileFacts(PRESETS.extreme, [])).toEqual(['Low at 40%', 'Sync every 2 h']);
  });

  it('limits syncs to low battery when no rule acts at screen-off', () => {
    expect(listProfileFacts(PRESETS.default, [])).toContain('Sync every 15 min when low');
  });

  it('gives the range of differing thresholds', () => {
    const profile = editBalanced((rule) =>
      rule.component === 'wifi' ? { lowBatteryThreshold: 5 } : {},
    );
    expect(listProfileFacts(profile, [])).toContain('Low at 5–20%');
  });

  it('counts differing intervals', () => {
    const profile = editBalanced((rule) =>
      rule.component === 'wifi' ? { scheduleIds: ['built-in-30'] } : {},
    );
    expect(listProfileFacts(profile, [])).toContain('2 sync intervals');
  });

  it('says so when no interval is linked', () => {
    const profile = editBalanced(() => ({ scheduleIds: [] }));
    expect(listProfileFacts(profile, [])).toContain('No syncs');
  });

  it('says so when every rule is disabled', () => {
    const profile = editBalanced(() => ({ enabled: false }));
    expect(listProfileFacts(profile, [])).toEqual(['All rules off']);
  });
});
