import type { Answer } from '@overmark/core/session/host/gate';
import type { Host, HostState } from '@overmark/core/session/host/host';
import type { Clock } from '@overmark/core/time/clock';
import { AnswerGuard } from './answer-guard';
import type { Reporter } from './reporter';

const ANSWERS: Readonly<Record<string, Answer>> = { y: 'once', r: 'remember', n: 'decline' };
const LINE = /^([yrncq])(\d{6})?$/;
const COMMANDS =
  'Type y to allow once, r to allow and remember, n to decline, c to clear the screen or q to quit.';

/** The owner at the terminal: tells them who asks and who presents, and carries out what they type. */
export class Terminal {
  private readonly guard: AnswerGuard;

  constructor(
    private readonly host: Host,
    private readonly reporter: Reporter,
    clock: Clock,
    private readonly quit: () => void,
  ) {
    this.guard = new AnswerGuard(clock);
    host.state.subscribe((state, before) => this.report(state, before));
  }

  /** Also the way in for the control page, so that its answers are not taken for requests that went away. */
  answer(code: string, answer: Answer): boolean {
    this.guard.answered(code);
    return this.host.answer(code, answer);
  }

  obey(line: string): void {
    // The digits are shown in two groups, and an input method may type them full-width.
    const typed = line.normalize('NFKC').toLowerCase().replace(/\s/g, '');
    if (typed === '') return;
    const [, letter = '', digits] = LINE.exec(typed) ?? [];
    const answer = ANSWERS[letter];
    if (answer) return this.answerTyped(letter, answer, digits);
    if (typed === 'q') return this.quit();
    if (typed !== 'c') return this.reporter.say(COMMANDS);
    this.host.clearScreen();
    this.reporter.say('The screen is clear.');
  }

  private answerTyped(letter: string, answer: Answer, digits: string | undefined): void {
    const { requests } = this.host.state.getState();
    if (requests.length === 0) return this.reporter.say('No device is waiting.');
    const harmless = answer === 'decline' && requests.length === 1;
    const code = digits ?? (harmless ? requests[0]?.code : this.guard.plainCode);
    if (!code) {
      return this.reporter.say(
        `More than one device has asked, so type ${letter} and then the six digits that your own phone shows.`,
      );
    }
    if (!this.answer(code, answer)) this.reporter.say(`No device with the digits ${code} is waiting.`);
    else if (answer === 'decline') this.reporter.say(`${code} was declined.`);
  }

  private report({ requests, presenter, lastEnding }: HostState, before: HostState): void {
    const { guard, reporter } = this;
    if (requests !== before.requests) {
      for (const code of guard.follow(requests.map((request) => request.code))) reporter.withdrawn(code);
      for (const request of requests) {
        if (!before.requests.includes(request)) reporter.requested(request, guard.plainCode === null);
      }
    }
    if (presenter === before.presenter) return;
    if (before.presenter) reporter.disconnected(before.presenter.device, lastEnding ?? 'closed');
    if (presenter) reporter.connected(presenter.device, presenter.transport);
  }
}
