ages: any
pages:
  before:
    scene: { room: playground, pose: wave, mood: calm, prop: backpack }
    simple: |
      {hero} rode Mr. Pak’s bus to school.
      [interest] {they} liked to daydream about {interest}.
      [else] {they} liked to look out the window.
      But {they} did not like the long tunnel.
      + It seemed to have no end.
    rich: |
      {hero} always took the third seat on Mr. Pak’s bus, next to the window.
      [interest] It was the best place {they} knew for thinking about {interest}.
      [else] It was the best place {they} knew for looking into other people’s yards.
      The only bad part of the ride was the tunnel.
      It had a bend in it, so from the middle you could not see either end.
      + The window went black and showed {them} nothing but {their} own face.
      + Mr. Pak hummed the whole way through, as though he had not noticed.
      {hero} always looked at {their} knees until it was over.
  talk:
    scene: { pose: sit, mood: worried }
    simple: |
      “How does it feel?” asked {adult}.
      “Like a tunnel,” said {hero}.
      “Then I’ll ride along with you.”
      + It was still dark, but less lonely.
    rich: |
      {adult} saw {hero}’s face and came right over.
      “You don’t have to explain it all, but what is it like?”
      “Like the middle of a tunnel,” {hero} said, after a while.
      + {they} had not known that until {they} heard it.
      “That’s the darkest part, and I won’t pretend it isn’t,” said {adult}.
      + There was a pause, of the comfortable kind.
      “But you’ve got another passenger now.”
  after:
    scene: { room: playground, pose: stand, mood: calm, prop: backpack }
    simple: |
      {hero} told Mr. Pak about {trouble}.
      “That sounds hard,” said Mr. Pak.
      “On hard roads, I just go slow.”
      + He gave the horn a tiny beep.
    rich: |
      One morning after that, the bus got to school a few minutes early.
      {hero} stopped by the door and told Mr. Pak a bit about {trouble}.
      + The engine went off, so that every word could be heard.
      “Sounds like my tunnel, and I don’t like it either,” said Mr. Pak.
      “I just drive the bit I can see, and then there’s another bit.”
      + So that was what all the humming was about.
  close:
    scene: { room: playground, pose: sit, mood: happy, prop: backpack }
    simple: |
      The tunnel came again, as it always did.
      This time, {hero} looked up.
      It had small lights all the way through!
      + {they} counted nine, and then came the sun.
    rich: |
      The tunnel was still there, of course, every single school day.
      But one time {hero} kept {their} head up as the bus went in.
      There were small yellow lamps along the wall, all the way around the bend.
      + They must have been there the whole time that {they} had been studying {their} knees.
      + Each one lit just enough road to reach the next.
      {they} had counted nineteen when the window filled up with sky.
