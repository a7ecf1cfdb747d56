title: Terms of use
effective_date: 2027-01-10
sections:
  - heading: Who we are
    paragraphs:
      - Malmun is run by {operator_name}. These terms are between you and us. Write to {support_email} with any question.
  - heading: Who can use Malmun
    paragraphs:
      - Malmun is for adults. You must be 18 or older and give your real year of birth.
      - Your account is for you alone. Keep your password to yourself.
  - heading: What Malmun offers
    paragraphs:
      - Malmun helps you practise speaking English or Korean. Its situations are fictional and were written with AI.
      - Your level and scores guide your practice. They are not an exam result or a certificate.
  - heading: Automatic feedback
    paragraphs:
      - Transcripts, corrections and scores are produced by software. They can be wrong, and they can miss mistakes. Feedback without good evidence is marked uncertain.
      - If feedback is wrong or offensive, please report it from its card.
  - heading: Your answers
    paragraphs:
      - What you say and type stays yours. You allow us to process and store it only to run Malmun for you and to look into what you report.
      - You do not need to give true personal details in an answer. Do not include other people's private information.
  - heading: Fair use
    paragraphs:
      - Do not use Malmun to break the law or to harass anyone. Do not try to open someone else's account, get around its limits or disrupt the service.
      - The community rules are part of these terms. We may suspend or close an account that breaks them.
  - heading: Premium and ads
    paragraphs:
      - The free plan may show a banner on Home. Premium, where it is offered, is a subscription that your app store bills and renews until you cancel it there. Refunds follow the store's rules.
  - heading: Leaving
    paragraphs:
      - You can delete your account at any time, in Settings or on our account deletion page. Deleting it does not cancel a store subscription.
  - heading: Availability and changes
    paragraphs:
      - We work to keep Malmun available, but it may sometimes be interrupted, and its features and content may change.
      - When these terms change, the date on this page changes with them. Nothing here limits your rights under the consumer law of your country.
