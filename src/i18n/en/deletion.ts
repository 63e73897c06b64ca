export const deletion = {
  title: 'Delete my data',
  heading: "Here's what will happen",
  stages: {
    now: {
      title: 'Right away',
      description:
        'Your account is disabled on all your phones. Your reports and trips are removed and leave the map.',
    },
    later: {
      title: 'Within {{days}} days',
      description:
        'We remove your points, history and favourites, and the account with your name and e-mail.',
    },
    final: {
      title: "It can't be undone",
      description: 'You can still see the map and plan trips without an account.',
    },
  },
  billing: 'If you have Premium, billing goes on until you cancel it in {{store}}.',
  continue: 'Delete my account',
  confirmTitle: 'Delete your account?',
  confirmMessage: "You're deleting {{account}} and all of its data. You can't get it back.",
  confirm: 'Yes, delete for good',
  keep: 'Keep my account',
  failed:
    "We couldn't delete your account, and you're still signed in. Check your connection and try again.",
  done: "Account disabled. We'll remove your data within {{days}} days.",
  privacyNotice: 'Privacy notice',
};
