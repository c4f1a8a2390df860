<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 32px; font: 16px/1.5 Helvetica, Arial, sans-serif; color: #1f2433">
    <p style="margin: 0">Your Cardlark sign-in code is</p>
    <p style="margin: 12px 0; font-size: 36px; font-weight: bold; letter-spacing: 6px">{{ code }}</p>
    <p>Enter it in the app within {{ lifetime_min }} minutes. It works once.</p>
    <p style="color: #596075">If you didn't ask for a code, you can ignore this email.</p>
  </body>
</html>
