import { SAMPLE_PASSWORD } from '../../dev/sample/people';
import { photograph } from './photograph';

/** Drives the preview by touch, as a member would. */
export class Handset {
  constructor(page) {
    this.page = page;
  }

  /** Screens under the top one stay in the page, so only what shows is matched. */
  text = text => this.page.getByText(text, { exact: true }).filter({ visible: true });
  control = (name, role = 'button') => this.page.getByRole(role, { name, exact: true });

  tap = (name, role) => this.control(name, role).tap();
  openTab = name => this.tap(name, 'tab');
  type = (label, text) => this.control(label, 'textbox').fill(text);
  photograph = name => photograph(this.page, name);

  async choose(label, option) {
    await this.tap(new RegExp(`^${label}:`));
    await this.tap(option, 'radio');
  }

  /** Answers the open date picker with `2027-04-03`, `14:30` or `2027-04-03T14:30`. */
  async pickDate(text) {
    await this.page.getByLabel('Picked date').fill(text);
    await this.tap('OK');
  }

  async signIn({ email }) {
    await this.type('Email', email);
    await this.type('Password', SAMPLE_PASSWORD);
    await this.tap('Sign in');
    await this.text('Total leads').waitFor();
  }

  /** Leaves the app on its Settings tab. */
  async switchToHindi() {
    await this.openTab('Settings');
    await this.tap('हिन्दी', 'tab');
  }
}
