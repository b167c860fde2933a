ages: any
pages:
  before:
    scene: { room: bedroom, pose: think, mood: calm, prop: star }
    simple: |
      Each night, {hero} checked on the moon.
      [interest] {they} told it all about {interest}.
      [favorite] {they} liked it almost as much as {favorite}.
      [else] It hung right over the roofs.
      But it grew thin, and then it hid.
      + The sky looked empty.
    rich: |
      Last thing each night, {hero} checked on the moon from {their} window.
      [interest] It was good company for someone lying awake thinking about {interest}.
      [favorite] On {their} list of best things, it came just after {favorite}.
      [else] It was good company, and it never asked how school was.
      + Mrs. Orr across the street watched it too, and sometimes they waved.
      But lately the moon had been getting thinner, like a bar of soap.
      + It had gone from a plate to a slice to the edge of a fingernail.
      Then came a night when {they} could not find it at all.
  talk:
    scene: { pose: sit, mood: sad }
    simple: |
      “You seem far away,” said {adult}.
      “It’s hard to see the bright side,” said {hero}.
      “That’s okay, and I’m right here.”
      + {hero} was glad of that.
    rich: |
      {adult} looked over, looked again and then came across to {hero}.
      “This isn’t an easy one, is it?”
      “I can’t see the bright side of it,” {hero} said.
      + It was like searching that blank piece of sky.
      “You don’t have to see one right now,” said {adult}.
      + {hero} had been braced for a pep talk.
      “I’ll keep you company while your eyes adjust.”
  after:
    scene: { room: playground, pose: stand, mood: calm, prop: lantern }
    simple: |
      {hero} told a neighbor about {trouble}.
      Mrs. Orr knew about dark nights.
      “The moon is all still there,” she said.
      + “It just needs time to turn.”
    rich: |
      One dusk, {hero} met Mrs. Orr from across the street.
      Both looked up out of habit, and {hero} told her about {trouble}.
      + It was easier to say with both of them facing the sky.
      “I’ve had some nights like that, and I’m glad you told me,” said Mrs. Orr.
      “You know, it’s the whole moon up there, even when none of it shows.”
      + She pointed at a patch of nothing, quite confidently.
  close:
    scene: { room: bedroom, pose: wave, mood: happy, prop: star }
    simple: |
      One night, {hero} saw a thin, bright curve.
      The moon was on its way back.
      “Me too,” {they} said.
      + {they} left the curtain open.
    rich: |
      One evening, low over the roofs, {hero} spotted a thin, bright curve.
      When {they} looked hard, {they} could see the rest of the circle too.
      It was dim and gray, but not one bit of it was missing.
      + It would fill up, and thin out again, and fill up again after that.
      + Across the street, a curtain moved and somebody waved.
      “There you are,” {they} said, and left the curtain open.
