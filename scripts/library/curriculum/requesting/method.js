module.exports =
  'Teach only when your child really wants the thing, and give it right away when they ask. Wait a few seconds, then model the request if needed. A word, a close try, a sign, a picture or a speech device all count. Never hold back meals, water, the bathroom or comfort to get a request.';
