ages: any
pages:
  before:
    scene: { room: living_room, pose: think, mood: calm, prop: drum }
    simple: |
      {hero} was making up a song.
      [interest] It was about {interest}.
      [else] It had no words, just hums.
      But it always stopped on one low note.
      + What could come next?
    rich: |
      For weeks, {hero} had been making up a tune, mostly while brushing {their} teeth.
      [interest] It was meant to be a kind of theme song for {interest}.
      [else] It was meant to be a kind of theme song for {their} life.
      It started out well, climbed a bit, and then fell onto one low note.
      There it stuck, since nothing {they} tried would go after it.
      + Mr. Gill, who tuned the school piano, had heard it in the hall and asked for the rest.
      + {hero} had begun to think that the low note was simply a mistake.
  talk:
    scene: { pose: sit, mood: sad }
    simple: |
      “You’ve gone quiet,” said {adult}.
      “I don’t know what comes next,” said {hero}.
      “We can be quiet for a bit, then.”
      + That was a relief.
    rich: |
      “You don’t sound like yourself,” said {adult}, who had come to {hero}’s side.
      {hero} could feel that low note now, humming away in {their} chest.
      “I don’t know what comes next,” {they} said.
      + It was hard to admit, even in so few words.
      “You don’t have to know this second, and I’m listening either way.”
      + {adult} left a space after that, and did not fill it.
      It was the kind of quiet that has someone else in it.
  after:
    scene: { room: classroom, pose: stand, mood: calm, prop: drum }
    simple: |
      {hero} told Mr. Gill, the piano tuner.
      “That was a low note,” he said.
      “And you kept on playing.”
      + He played a soft, warm chord.
    rich: |
      The next time Mr. Gill came to tune the piano, {hero} held the tools.
      Between plinks, {they} began to talk about {trouble}.
      Mr. Gill listened to the end, and then pressed one deep key.
      “Like that?” he asked, and it was just like that.
      + He kept it held down and added two higher notes on top.
      + The deep one was still in there, but now it sounded warm.
      “I wouldn’t trust a song that had none of those,” he said.
  close:
    scene: { room: living_room, pose: cheer, mood: happy }
    simple: |
      One day, {hero} hummed down to the low note.
      Then a new note came, one step up.
      So that was how it went!
      + {they} sang it again from the top.
    rich: |
      One evening {hero} was humming {their} tune, and came down to the low note.
      This time {they} did not stop, but held it for as long as it wanted.
      Then another note came, just one step higher, and another after that.
      + They were plain notes, and would have been nothing special anywhere else.
      + Coming after the low one, they sounded like a light going on.
      {they} went back to the start and hummed it all the way through.
