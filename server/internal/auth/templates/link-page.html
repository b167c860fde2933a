<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="no-referrer" />
    <title>Open Fablelamp</title>
    <style>
      body {
        display: grid;
        place-content: center;
        justify-items: center;
        box-sizing: border-box;
        min-height: 100vh;
        margin: 0;
        padding: 24px;
        background: linear-gradient(#22318c, #141e63, #0b1240);
        color: #c3cbf2;
        font: 17px/1.5 system-ui, sans-serif;
        text-align: center;
      }
      h1 {
        margin: 0;
        color: #ffd36b;
        font: bold 40px Georgia, serif;
      }
      a {
        margin: 12px 0;
        padding: 16px 36px;
        border-radius: 32px;
        background: linear-gradient(#ffe291, #f7b93e);
        color: #35200a;
        font-weight: bold;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <h1>Fablelamp</h1>
    <p>One more tap and you're signed in.</p>
    <a href="fablelamp://sign-in?token={{.}}">Open the app</a>
    <p>Not on your phone? Type the 6-digit code from the email in the app.</p>
  </body>
</html>
