pages:
  recall:
    scene: { pose: think, mood: sad }
    simple: |
      {hero} knew how to count good things.
      “There are none,” {they} said at once.
      But {they} had not looked yet.
      + Small ones would count, too.
    rich: |
      The mail carrier on {hero}’s street collected good things, three a day.
      “I look hardest on the rotten days,” the carrier had once said.
      + One of them had been a pigeon with a whole bagel.
      {hero} took a quick look for something wonderful and came up with zero.
      The {feeling} was standing in front of it all.
      + Perhaps {they} had been looking for things that were too big.
  steps:
    scene: { pose: think, mood: calm, prop: star }
    simple: |
      {hero} put up three fingers for good things.
      {they} thought of sun, soup and a joke.
      + They were like three small lights.
      The sun was best, so {they} breathed it in.
    rich: |
      {hero} held up three fingers and found something good for each.
      [favorite] The first was {favorite}, and the second was a joke.
      [else] The first was dry socks, and the second was a joke.
      The third was a time {they} had held a door for someone with full arms.
      + {they} had forgotten all about that until now.
      That one was {their} favorite, so {they} stayed with it for one slow breath.
      + None of it made up for {trouble}, and it was not meant to.
      [young] It was still dark inside, but now there were three night-lights on.
      [else] It was like a dark street with three lit windows, just enough to steer by.
  again:
    scene: { room: bedroom, pose: sit, mood: happy }
    simple: |
      One dull night, {hero} held up three fingers.
      Soup, a bird and clean sheets, {they} counted.
      Then {they} needed one more finger.
      + That one was for the moon.
    rich: |
      At the end of a dull, damp day, {hero} lay in bed and put up three fingers.
      There had been hot soup, and a dog in a raincoat.
      There had been a hard word that {they} got right on the first try.
      + It was odd, because the day had not seemed to contain anything.
      + {they} had started to pull up the blanket when {they} noticed how cool the pillow was.
      After some thought, {they} put up a fourth finger.
report:
  summaries:
    - "{hero} practiced three good things: naming one on each of three fingers, then staying with the favorite for a slow breath."
    - "The skill was three good things. Remembering small good things does not cancel a hard one, but it keeps the hard one from being all there is."
  questions:
    - "What are three good things from today, even tiny ones?"
    - "Which good thing today happened because of something you did?"
  tips:
    - "Trade three good things at bedtime, and leave room for one hard thing too."
    - "Keep a jar for good things on slips of paper, and let {hero} pull out three on a low day."
