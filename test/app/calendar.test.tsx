import { fireEvent, screen } from '@testing-library/react-native';

import type { ReaderEvent } from '@/api/generated/types.gen';
import { routes } from '@/navigation/routes';
import { buildChurch, buildSyncDelta, CHURCH_ID } from '@test/factories/churches';
import { buildEvent, buildOccurrence } from '@test/factories/events';
import { API_URL } from '@test/fakes/services';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { NETWORK_FAILURE } from '@test/stubApi';

const START = '2027-01-17T10:00:00Z';
const CALENDAR_URL = routes.calendar(CHURCH_ID);
const EVENT_URL = `${routes.event(CHURCH_ID, 'event-1', START).pathname}?start=${START}`;

function buildSingleEvent(title: string, start: string): ReaderEvent {
  return buildEvent({ id: title, title, occurrences: [buildOccurrence(start)] });
}

function renderWithEvents(url: string, events: ReaderEvent[], isOnline = true) {
  return renderApp(url, { cachedDelta: buildSyncDelta({ events }), isOnline });
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-11T12:00:00Z') });
});

describe('Calendar tab', () => {
  const events = [
    buildSingleEvent('Epiphany', '2027-01-06'),
    buildSingleEvent('Quiz', '2027-01-15T19:00:00Z'),
    buildSingleEvent('Baptism', START),
    buildSingleEvent('Candlemas', '2027-02-02'),
  ];

  test('lists the rest of this month from the cache while offline', async () => {
    await renderWithEvents(CALENDAR_URL, events, false);

    expect(await screen.findByText('Quiz')).toBeOnTheScreen();
    expect(screen.queryByText('Epiphany')).not.toBeOnTheScreen();
    expect(screen.queryByText('Candlemas')).not.toBeOnTheScreen();
  });

  test('shows the earlier days of the month on request', async () => {
    await renderWithEvents(CALENDAR_URL, events);

    await pressButton('Whole month');

    expect(await screen.findByText('Epiphany')).toBeOnTheScreen();
  });

  test('filters the agenda to a tapped day', async () => {
    await renderWithEvents(CALENDAR_URL, events);

    fireEvent.press(await screen.findByRole('radio', { name: /17.*1 event/ }));

    expect(screen.getByText('Baptism')).toBeOnTheScreen();
    expect(screen.queryByText('Quiz')).not.toBeOnTheScreen();
  });

  test('moves to the next month, and back to today', async () => {
    await renderWithEvents(CALENDAR_URL, events);

    await pressButton('Next month');
    expect(await screen.findByText('Candlemas')).toBeOnTheScreen();
    await pressButton('Today');

    expect(await screen.findByText('Quiz')).toBeOnTheScreen();
  });

  test('stops at the first month that the server sends', async () => {
    await renderWithEvents(CALENDAR_URL, events);

    await pressButton('Previous month');

    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });

  test('keeps a cancelled date visible as cancelled', async () => {
    const occurrences = [buildOccurrence(START, { cancelled: true })];
    await renderWithEvents(CALENDAR_URL, [buildEvent({ occurrences })]);

    await pressButton(/^Cancelled, Morning Worship/);

    expect(await screen.findByText('This will not take place.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add to my calendar' })).not.toBeOnTheScreen();
  });

  test('opens the feed as a subscription', async () => {
    const { services } = await renderWithEvents(CALENDAR_URL, []);

    await pressButton(/^Subscribe in my calendar/);

    expect(services.externalApps.openUrl).toHaveBeenCalledWith(
      `webcal://api.belfry.example/churches/${CHURCH_ID}/calendar.ics`,
    );
  });

  test('offers the feed’s address when no app can subscribe', async () => {
    const { services } = await renderWithEvents(CALENDAR_URL, []);
    services.externalApps.openUrl.mockRejectedValue(new Error('No activity handles webcal:'));

    await pressButton(/^Subscribe in my calendar/);
    await pressButton('Share the address');

    expect(services.externalApps.shareText).toHaveBeenCalledWith(
      `${API_URL}/churches/${CHURCH_ID}/calendar.ics`,
    );
  });
});

test('News opens the next event', async () => {
  await renderWithEvents(routes.churchHome(CHURCH_ID), [buildEvent({ recurrence: 'FREQ=WEEKLY' })]);

  await pressButton(/^Next event: Morning Worship, Sunday/);

  expect(await screen.findByText('Every Sunday')).toBeOnTheScreen();
});

describe('event detail', () => {
  test('opens for a church that has never been synced', async () => {
    const delta = buildSyncDelta({ events: [buildEvent()] });

    await renderApp(EVENT_URL, { handlers: { 'GET /sync': () => delta } });

    expect(await screen.findByRole('heading', { name: 'Morning Worship' })).toBeOnTheScreen();
  });

  test('says that a deleted event is no longer available', async () => {
    await renderWithEvents(EVENT_URL, []);

    expect(await screen.findByText('This event is no longer available')).toBeOnTheScreen();
  });

  test('does not call an event deleted when the sync fails', async () => {
    await renderApp(EVENT_URL, {
      cachedDelta: buildSyncDelta(),
      handlers: { 'GET /sync': () => NETWORK_FAILURE },
    });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('points out that the linked time has changed', async () => {
    const occurrences = [buildOccurrence('2027-01-17T10:30:00Z')];

    await renderWithEvents(EVENT_URL, [buildEvent({ occurrences })]);

    expect(await screen.findByText(/The date or time has changed/)).toBeOnTheScreen();
  });

  test('labels church time when the phone’s time differs', async () => {
    const church = buildChurch({ town: 'Pokhara', timeZone: 'Asia/Kathmandu' });

    await renderApp(EVENT_URL, { cachedDelta: buildSyncDelta({ church, events: [buildEvent()] }) });

    expect(await screen.findByText('Times are church time, in Pokhara')).toBeOnTheScreen();
  });

  test('asks before adding a date to the phone’s calendar a second time', async () => {
    const { services } = await renderWithEvents(EVENT_URL, [buildEvent()]);

    await pressButton('Add to my calendar');
    await pressButton('Added to my calendar');

    expect(await screen.findByRole('button', { name: 'Add it again' })).toBeOnTheScreen();
    expect(services.deviceCalendar.addEntry).toHaveBeenCalledTimes(1);
  });

  test('explains a denied permission, with a way to the phone’s settings', async () => {
    const { services } = await renderWithEvents(EVENT_URL, [buildEvent()]);
    services.deviceCalendar.addEntry.mockResolvedValue('permissionDenied');

    await pressButton('Add to my calendar');
    await pressButton('Open phone settings');

    expect(services.externalApps.openSystemSettings).toHaveBeenCalled();
  });

  test('reports a failure of the phone’s calendar', async () => {
    const { services } = await renderWithEvents(EVENT_URL, [buildEvent()]);
    services.deviceCalendar.addEntry.mockRejectedValue(new Error('EventNotSavedException'));

    await pressButton('Add to my calendar');

    expect(await screen.findByText(/couldn’t add this to your calendar/)).toBeOnTheScreen();
  });
});
