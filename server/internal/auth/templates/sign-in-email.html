<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Your Fablelamp code</title>
  </head>
  <body style="margin: 0; background: #141e63; font-family: 'Trebuchet MS', Helvetica, Arial, sans-serif">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #141e63">
      <tr>
        <td align="center" style="padding: 36px 16px">
          <p style="margin: 0; color: #ffd36b; font-size: 14px; letter-spacing: 10px" aria-hidden="true">✦ ✧ ✦</p>
          <p style="margin: 8px 0 24px; color: #ffd36b; font: bold 32px Georgia, serif">Fablelamp</p>
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px; background: #fff8ec; border-radius: 24px">
            <tr>
              <td align="center" style="padding: 32px 24px; color: #2a2350">
                <h1 style="margin: 0 0 8px; font: bold 24px Georgia, serif">Your story starts here</h1>
                <p style="margin: 0 0 20px; font-size: 16px">Type this code in the app to sign in.</p>
                <p style="margin: 0 0 24px; padding: 16px 0 16px 8px; background: #ece9ff; border-radius: 16px; color: #1c1f4f; font-size: 36px; font-weight: bold; letter-spacing: 8px">{{.Code}}</p>
                <p style="margin: 0 0 12px; font-size: 16px">Reading this on your phone?</p>
                <a href="{{.Link}}" style="display: inline-block; padding: 16px 32px; background: #f7b93e; border-radius: 28px; color: #35200a; font-size: 17px; font-weight: bold; text-decoration: none">Open Fablelamp</a>
                <p style="margin: 24px 0 0; color: #555a86; font-size: 14px">The code and the button work once, for {{.Minutes}} minutes.</p>
              </td>
            </tr>
          </table>
          <p style="margin: 24px 0 0; color: #c3cbf2; font-size: 14px">If you didn't ask to sign in, you can ignore this email.</p>
        </td>
      </tr>
    </table>
  </body>
</html>
