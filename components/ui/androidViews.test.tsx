import { screen } from 'expo-router/testing-library';

import { renderApp } from '@/dev/testing/renderApp';
import { pressButton, pressControl, typeText } from '@/dev/testing/userEvents';

type Element = ReturnType<typeof screen.getByText>;

/** Returns the nearest host element above `element` that has the prop `propName`. */
function findHostAncestor({ parent }: Element, propName: string): Element | null {
  if (!parent) return null;
  const isMatch = typeof parent.type === 'string' && propName in parent.props;
  return isMatch ? parent : findHostAncestor(parent, propName);
}

describe('a live region', () => {
  it('keeps its native view around a toast', async () => {
    await renderApp('/profiles');

    await pressControl('radio', /^Extreme/);

    expect(findHostAncestor(screen.getByText('Extreme applied'), 'aria-live')).toHaveProp(
      'collapsable',
      false,
    );
  });

  it('keeps its native view around a banner', async () => {
    await renderApp('/', { device: { isServiceKilled: true } });

    expect(findHostAncestor(screen.getByText('Paused by Android'), 'aria-live')).toHaveProp(
      'collapsable',
      false,
    );
  });
});

describe('a slider', () => {
  const LABEL = 'Mobile data low-battery threshold';

  it('gives its label and value to the native view', async () => {
    await renderApp('/rules');

    expect(screen.getByLabelText(LABEL).props).toMatchObject({
      accessibilityLabel: LABEL,
      accessibilityValue: { text: '15%' },
    });
  });

  it('stretches the native view to 48 dp', async () => {
    await renderApp('/rules');

    const wrapper = findHostAncestor(screen.getByLabelText(LABEL), 'onLayout');
    expect(wrapper).toHaveStyle({ flexDirection: 'row', height: 48 });
  });
});

describe('a dialog above a focused field', () => {
  it('passes the first tap to its buttons', async () => {
    await renderApp('/schedule');
    await typeText('Every', '20');

    await pressButton('Close');

    expect(findHostAncestor(screen.getByText('Discard'), 'contentContainerStyle')).toHaveProp(
      'keyboardShouldPersistTaps',
      'handled',
    );
  });
});
