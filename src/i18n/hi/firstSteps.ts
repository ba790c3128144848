import type { firstSteps as english } from '../en/firstSteps';
import type { Translation } from '../Translation';

export const firstSteps: Translation<typeof english> = {
  title: 'शुरुआत: {{total}} में से {{done}}',
  dismiss: 'शुरुआती कदम छिपाएँ',
  toDo: {
    addLead: 'अपनी पहली लीड डालें',
    contact: 'उन्हें कॉल या संदेश करें',
    followUp: 'फ़ॉलो-अप तय करें',
    import: 'अपने ग्राहकों की सूची लाएँ',
    invite: 'अपनी टीम को बुलाएँ',
  },
  done: {
    addLead: 'पहली लीड डल गई',
    contact: 'पहला संपर्क हो गया',
    followUp: 'फ़ॉलो-अप तय हो गया',
    import: 'ग्राहकों की सूची आ गई',
    invite: 'एक साथी जुड़ गए',
  },
};
