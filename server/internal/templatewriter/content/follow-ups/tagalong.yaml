ages: young
title: "{hero} and the Tagalong"
before_skill:
  - length: short
    scene: { pose: stand, mood: surprised }
    simple: |
      {premise}
      The {feeling} followed {hero} around.
      It looked like a damp sheep.
      + It stood much too close.
    rich: |
      {premise}
      That was when the {feeling} started to tag along.
      No one else could see it, but to {hero} it looked like a damp sheep.
      It had thick gray wool, and it stood much too close.
      + When {they} went left, it went left, and when {they} stopped, it bumped into {them}.
      It did not say baa, or anything else.
  - length: medium
    scene: { room: kitchen, pose: sit, mood: frustrated, prop: apple }
    simple: |
      The sheep came to lunch with {hero}.
      [interest] It nosed in on thoughts of {interest}.
      [else] It nosed in on each game.
      It even came to the bathroom.
      + That was a tight fit.
    rich: |
      The sheep came to lunch and put its chin on {hero}’s plate.
      + {they} had to eat around it, and the soup tasted like a wet mitten.
      [interest] When {they} tried to think about {interest}, all {they} could see was wool.
      [else] When {they} tried to look at a book, all {they} could see was wool.
      It came along to the bathroom, which was a very tight fit.
      + It watched {them} wash {their} hands, and it dripped on the clean towel.
      “Don’t you have a farm to go to?” {they} asked.
  - length: long
    scene: { room: playground, pose: sit, mood: worried, prop: box }
    simple: |
      “Let’s play hide-and-seek,” said {hero}.
      “You count to a million.”
      But the sheep just hid with {them}.
      + Its back end stuck out.
    rich: |
      Then {hero} thought of a very sly plan.
      “Let’s play hide-and-seek, and you can count to a million,” {they} said.
      {they} found a good spot behind a big box and kept still.
      + For one whole minute, {they} felt sure that the plan had worked.
      Then something warm breathed on the back of {their} neck.
      The sheep had come along to hide there too.
  - length: medium
    scene: { room: living_room, pose: think, mood: sad }
    simple: |
      With all that wool, {hero} could not think.
      Just one thought got through.
      It was, “{thought}.”
      + That made the sheep puff up.
    rich: |
      With so much wool around, {hero} could not hear {themself} think.
      Only one thought got through, and it was, “{thought}.”
      Each time it came, the sheep puffed up a little more.
      + Its ears sank out of sight, and then so did its knees.
      By three o’clock it was as wide as a couch.
      + {they} had to turn sideways and hold {their} breath to get through doors.
  - length: short
    scene: { pose: stand, mood: frustrated }
    simple: |
      “Shoo!” said {hero}, and pushed the sheep.
      It just leaned on {them}.
      “Need help?” asked {adult.with_role}.
      + The sheep sat on {hero}’s foot.
    rich: |
      “Shoo!” said {hero}, and {they} pushed with both hands.
      But when you push a sheep, it thinks you want to lean.
      It leaned until {they} could hardly tell which part was wool and which was {them}.
      + Then it sat down on {their} foot and let out a long, wet sigh.
      {adult.with_role} could not see the sheep, but could see {hero}’s face.
      “I’m right here if you need me,” said {adult}.
after_skill:
  - length: short
    scene: { pose: think, mood: calm }
    simple: |
      Then {hero} saw the sheep was shaking.
      “{adult} will help us,” {they} told it.
      “Come on, let’s {step}.”
      + The sheep got up.
    rich: |
      For the first time, {hero} took a good look at the sheep.
      Down under all that wool, its thin legs were shaking.
      It had not come to be a pest, but to show {them} that something mattered.
      + It just did not know any way to say so, except for standing very close.
      “You can come too, but I get to lead,” {they} told it.
      “{adult} will help us, and we’re going to {step}.”
  - length: medium
    scene: { pose: stand, mood: calm }
    simple: |
      “I have a sheep with me,” said {hero}.
      “It came because of {trouble}.”
      {adult} moved over to make room.
      + It took quite a lot of room.
    rich: |
      “I have a sheep with me,” {hero} told {adult}.
      “It’s made of {feeling}, and it came because of {trouble}.”
      + It felt odd to say it out loud, and {their} cheeks got warm.
      {adult} did not laugh, and did not say there was no such thing.
      “About how wide is it?” asked {adult}, and moved over to make room.
      + {hero} had to stretch both arms all the way out to show the size.
  - length: long
    scene: { pose: sit, mood: calm }
    simple: |
      “Do you have one?” asked {hero}.
      “Mine is more of a goose,” said {adult}.
      “It honks when I need help.”
      + {hero} looked around for feathers.
    rich: |
      “Does anything ever follow you around?” asked {hero}.
      “Oh yes, but mine is more of a goose,” said {adult}.
      “It honks when something is wrong, and I used to wish it would stop.”
      “Now I ask what it wants, and then I go and tell a friend.”
      + {hero} had not known that grown-ups got followed around, too.
      {hero} took a quick peek at the ground for feathers.
  - length: short
    scene: { pose: walk, mood: calm }
    simple: |
      {outcome}
      The sheep stayed by {hero}.
      Then it went to nibble grass.
      + It did not go far.
    rich: |
      {outcome}
      The sheep stayed next to {hero} the whole way through.
      Its wool had dried out a bit, and it did not lean so hard.
      + Dry wool, it turned out, was a lot lighter than the wet kind.
      After a while it saw a patch of grass and looked up at {them}.
      “Go on, you know where to find me,” {they} said.
  - length: long
    scene: { room: playground, pose: wave, mood: happy, prop: flower }
    simple: |
      Some days, the sheep came back.
      “Oh, it’s you,” {hero} would say.
      Then {they} would scratch its ears.
      + It liked the left one best.
    rich: |
      On some days after that, the sheep was just a dot on a far hill.
      + {they} could cover it up with the tip of one thumb.
      On other days it came right back and stood on {hero}’s foot.
      “Oh, it’s you,” {they} would say, and {they} would ask what was up.
      + If it was something big, the two of them went to find a grown-up.
      Then {they} would scratch it behind the left ear, where it liked it best.
report:
  summaries:
    - "In today’s made-up story about {trouble}, the {feeling} followed {hero} around like a damp sheep. Shooing it did not work, so {hero} let it come along and went to a trusted adult."
    - "We read a made-up story about {trouble}, in which {hero} pictured the {feeling} as a sheep that stood too close. It leaned less once {hero} took a good look at it and got help."
  questions:
    - "What did the sheep do when {hero} pushed it? What worked better?"
    - "If a feeling of yours were an animal, which one would it be?"
