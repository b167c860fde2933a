ages: any
pages:
  before:
    scene: { room: kitchen, pose: hold, mood: calm, prop: flower }
    simple: |
      {hero} had a bean in a cup of dirt.
      [interest] {they} told it all about {interest}.
      [else] {they} gave it a drink each day.
      So far, it had not come up.
      + {they} kept on checking.
    rich: |
      On {hero}’s windowsill there was a cup of dirt with a bean in it.
      It came from Miss Odile, who ran the garden down the street.
      + She claimed that plants do better when somebody talks to them.
      [interest] So far it had been given water, sun and several talks on {interest}.
      [else] So far it had been given water, sun and a daily weather report.
      In return, it had done nothing at all.
      + More than once, {they} had thought about digging it up to check.
      {hero} gave the cup a quarter turn and left it in the light.
  talk:
    scene: { pose: sit, mood: sad }
    simple: |
      “You look a bit droopy,” said {adult}.
      “I feel stuck in the dark,” said {hero}.
      “Then I’ll keep you company.”
      + That felt like a sip of water.
    rich: |
      “You’ve gone a long way down inside,” said {adult}, coming over.
      {hero} thought of the bean, with all that dirt on top of it.
      “I don’t know which way is up,” {they} said.
      + {they} half expected to be told to cheer up, but that did not happen.
      “That’s a hard place to be, and I’m not going to tug on you,” said {adult}.
      + There seemed to be all the time in the world.
      “I’ll just be here, on the up side.”
  after:
    scene: { room: playground, pose: hold, mood: calm, prop: basket }
    simple: |
      Later, {hero} helped Miss Odile in her garden.
      The two of them talked about {trouble}.
      “Roots grow first, where we can’t see,” she said.
      + {hero} got to wear the good gloves.
    rich: |
      On {their} next visit to the garden, {hero} helped Miss Odile fill pots.
      Dirty hands made it easier to talk about {trouble}.
      + She kept scooping, but more and more slowly.
      “I bet no one could see how hard you were working,” said Miss Odile.
      “It’s the same with beans, since they do the root first.”
      + She tipped out a seedling to show {hero} the long white thread.
  close:
    scene: { room: kitchen, pose: cheer, mood: happy, prop: flower }
    simple: |
      One morning, {hero} saw a bit of green.
      The bean was up, with dirt on its head!
      “I know how you feel,” {they} said.
      + {they} turned it to the sun.
    rich: |
      Then came a morning when the dirt in the cup had a crack in it.
      {hero} bent close and saw a pale green loop, pushing up back first.
      It was bent double, and it still had a crumb of soil on its neck.
      + All those days when nothing was happening, this had been happening.
      + It would be a while yet before it could lift its head.
      “I know,” {they} told it, and went to get the water.
