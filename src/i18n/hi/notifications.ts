import type { notifications as english } from '../en/notifications';
import type { Translation } from '../Translation';

export const notifications: Translation<typeof english> = {
  off: {
    message: 'सूचनाएँ बंद हैं, इसलिए रिमाइंडर सिर्फ़ यहाँ होम पर दिखेंगे।',
    turnOn: 'चालू करें',
    tasksDue_one: '{{count, number}} काम बकाया है',
    tasksDue_other: '{{count, number}} काम बकाया हैं',
  },
  inbox: {
    unread: 'नई',
    unreadCount: '{{count, number}} नई',
    markAllRead: 'सभी को पढ़ा हुआ मानें',
    onlyLatest: 'ये आपकी सबसे नई {{count, number}} सूचनाएँ हैं।',
    empty: {
      title: 'अभी कोई सूचना नहीं',
      message: 'नई लीड, आपको मिले काम और फ़ॉलो-अप की सूचनाएँ यहाँ दिखेंगी।',
    },
  },
  settings: {
    title: 'रिमाइंडर और अलर्ट',
    saveWhenOnline: 'आप ऑफ़लाइन हैं। इंटरनेट आने पर ये बदलाव सेव कर सकेंगे।',
  },
  phone: {
    title: 'इस फ़ोन पर',
    notifications: {
      title: 'सूचनाएँ दिखाना',
      fine: 'अनुमति है',
      toFix: 'बंद है। रिमाइंडर सिर्फ़ होम पर दिखेंगे।',
    },
    exactAlarms: {
      title: 'सटीक अलार्म',
      fine: 'अनुमति है, रिमाइंडर समय पर आएँगे',
      toFix: 'बंद है। रिमाइंडर एक घंटे तक देर से आ सकते हैं।',
    },
    battery: {
      title: 'बैटरी का इस्तेमाल',
      fine: 'कोई रोक नहीं',
      toFix: 'बैटरी की बचत से रिमाइंडर रुक सकते हैं। इसे DealDori के लिए बंद करें।',
    },
  },
  test: {
    send: 'टेस्ट रिमाइंडर भेजें',
    onItsWay: 'यह {{seconds}} सेकंड में आना चाहिए।',
    notAllowed: 'पहले फ़ोन की सेटिंग में सूचनाओं की अनुमति दें।',
    title: 'टेस्ट रिमाइंडर',
    body: 'इस फ़ोन पर रिमाइंडर ठीक चल रहे हैं।',
  },
  summary: {
    title: 'रोज़ का सारांश',
    about: 'जिस दिन आपके फ़ॉलो-अप या काम बकाया हों, उस दिन उनकी गिनती बताता है।',
    time: 'सारांश का समय',
  },
  nudges: {
    title: 'नई पूछताछ के अलर्ट',
    about:
      'संपर्क न होने पर 15 मिनट बाद ज़िम्मेदार सदस्य को और एक घंटे बाद उनके मैनेजर को याद दिलाया जाता है। इन घंटों के बाहर आपके अलर्ट रुके रहते हैं और बाद में आते हैं।',
    from: 'कब से',
    until: 'कब तक',
    allDay: 'दोनों में एक ही समय हो, तो अलर्ट किसी भी समय आएँगे।',
  },
  email: { title: 'ईमेल पर भी', detail: 'नई लीड और सारांश, {{email}} पर' },
};
