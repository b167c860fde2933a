label: Birthday
need: celebrate
keywords: [
  birthday, birthdays, bday, b-day, happy birthday, birthday party, birthday cake, birthday wish,
  birthday girl, birthday boy, birthday kid, birthday present, birthday surprise, surprise party,
  candles, pinata, turning two, turning three, turning four, turning five, turning six,
  turning seven, turning eight, turning nine, turning ten, turning eleven, turning twelve,
  turning thirteen, turning 3, turning 4, turning 5, turning 6, double digits, one year older,
  her birthday, his birthday, their birthday, birthday morning, blow out candles, three today,
  four today, five today, six today, seven today, eight today, nine today, ten today, turning 2,
  turning 7, turning 8, turning 9, turning 10, turning 11, turning 12, turning 13, turning 14,
  turns 2, turns 3, turns 4, turns 5, turns 6, another year older, party hats, goody bags,
  goodie bags, golden birthday, themed party, her party, his party, party on, party this,
  ]
hints: [
  party, celebrate, celebration, cake, cupcake, gift, present, balloon, special day, big day,
  invitation, guests, years old today, frosting,
  ]

openings:
  - ages: any
    scene: { room: bedroom, pose: sit, mood: happy, prop: balloon }
    simple: |
      [group] It was time for {hero}’s birthday party!
      [else] It was {hero}’s birthday at last!
      + [group] But the cake was not here yet.
      [else] But no one else was up yet.
    rich: |
      [group] {hero} were sharing one big birthday, and had woken up before the sun.
      [else] It was {hero}’s birthday, and {they} had woken up before the sun.
      {they} checked all over, but {they} did not feel any older yet.
      + Maybe it came later in the day, like the mail.
      {they} sat in the gray light and waited for something special to begin.
  - ages: any
    scene: { room: kitchen, pose: think, mood: happy, prop: cake }
    simple: |
      [group] {hero} had a birthday wish to pick.
      [else] {hero} needed a birthday wish.
      + It had to be just the right one.
    rich: |
      [group] The cake for the class birthday was ready, but {hero} had no wish yet.
      [else] The birthday cake was ready, but {hero} did not have a wish yet.
      [young] A pet elephant would not fit, and a pile of candy would not last.
      [else] The old wishes seemed too small now, like last year’s shoes.
      + There was only one a year, so it would be a shame to waste it.
      {they} gazed at the unlit candles and thought as hard as {they} could.
  - ages: any
    scene: { room: living_room, pose: hold, mood: happy, prop: balloon }
    simple: |
      [group] {hero} could not wait for the birthday party.
      [else] {hero} could not wait for {their} birthday party.
      + It was still hours and hours away.
    rich: |
      [group] {hero} were throwing a birthday party, but it would not start for hours.
      [else] The birthday part of {hero}’s birthday would not start for hours.
      {they} had been sent out of the kitchen twice for looking.
      + A whole year had gone by faster than this one afternoon.
      {they} watched a balloon turn slowly at the end of its string.
  - ages: any
    scene: { room: living_room, pose: think, mood: calm, prop: hat }
    simple: |
      [group] Today, one of {hero} had a birthday.
      [else] Today, {hero} turned one whole year older.
      + It was a day to do something new.
    rich: |
      [group] {hero} had all turned a year older, and today was their party.
      [else] As of today, {hero} {was} one whole year older than before.
      {they} had liked the old age and had only just gotten good at it.
      + The new one had not come with any instructions.
      {they} sat quietly and wondered what a person this old could do.

echoes:
  - ages: any
    simple: |
      This was a big job for a birthday.
    rich: |
      This was not how {hero} had pictured spending a birthday.
  - ages: any
    simple: |
      Not even {hero}’s birthday wish could fix this.
    rich: |
      {hero} could have used the birthday wish, but this called for a real idea.
  - ages: any
    simple: |
      What a thing to happen on {hero}’s birthday!
    rich: |
      Last year {hero} might have given up, but that was a whole year ago.
  - ages: any
    simple: |
      {hero} had not planned this for a birthday.
    rich: |
      {hero} thought of the candles waiting at home and did not give up.

endings:
  - ages: any
    scene: { room: kitchen, pose: cheer, mood: happy, prop: cake }
    simple: |
      [group] Then in came the cake for {hero}’s birthday party!
      [else] Then in came {hero}’s birthday cake!
      + Now {they} knew just what to wish.
      {they} wished to see {companion} again, and blew.
    rich: |
      The lights went down, and in came the cake, glowing like a small town.
      Everyone sang to {hero}, each in a key of their own.
      + For a moment, {they} could not think of a single thing to ask for.
      Then {they} wished to see {companion} again, and blew out every candle.
  - ages: any
    scene: { room: living_room, pose: cheer, mood: happy, prop: balloon }
    simple: |
      [group] “Happy birthday!” sang {hero}.
      [else] “Happy birthday, {hero}!” they all called.
      + There were hats and hugs and balloons.
      {they} saved one slice of cake for {companion}.
    rich: |
      A door flew open, and a crowd of voices shouted, “Happy birthday!”
      {hero} looked around at all the people who were glad {they} had been born.
      + Not one of them knew that the day had already had an adventure in it.
      {they} put one slice aside for {companion}, and dove into the middle of it all.
  - ages: any
    scene: { room: kitchen, pose: hold, mood: happy, prop: cake }
    simple: |
      [group] {hero} had {feat}, and just in time for the party!
      [else] {hero} had {feat}, on {their} birthday!
      + No wonder {they} felt bigger.
      That called for a big slice of cake.
    rich: |
      Somewhere along the way, {hero} had started to feel a year older.
      It was already the year in which {they} had {feat}.
      + It fit well, with a little room to grow.
      That called for cake, and {they} cut the first slice.
  - ages: any
    scene: { room: living_room, pose: hold, mood: happy, prop: box }
    simple: |
      One birthday gift was waiting for {hero}.
      + It had a big bow and lots of tape.
      Inside was {a thing}, with love from {companion}!
    rich: |
      A birthday present was waiting for {hero}, wrapped with far too much tape.
      The card said, “We are so glad that you are you.”
      + {they} read that part twice and saved it for later.
      Under all the tape lay {a thing}, with love from {companion}.
