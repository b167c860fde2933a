ages: young
title: "What Was in {hero}’s Backpack"
before_skill:
  - length: short
    scene: { pose: stand, mood: worried, prop: backpack }
    simple: |
      {premise}
      {hero} stuffed the {feeling} in {their} backpack.
      Clunk, it went, like a rock.
      + {they} zipped it up tight.
    rich: |
      {premise}
      {hero} did not know where to put so much {feeling}.
      So {they} stuffed it in {their} backpack, way down at the bottom.
      It went clunk, just like a rock in a pail.
      + {they} pulled the zipper shut and checked it twice to be sure.
      From the outside, it looked like any other bag.
  - length: medium
    scene: { room: playground, pose: stand, mood: sad, prop: backpack }
    simple: |
      “{thought},” thought {hero}, and clunk went one more.
      [interest] A boy came to talk about {interest}.
      [else] A boy asked {them} to play.
      + But who can have fun holding rocks?
      “Maybe later,” said {hero}.
    rich: |
      “{thought},” thought {hero}, and clunk went a second rock.
      Each time {they} thought it, one more dropped in.
      [interest] A boy came over to talk about {interest}, which {hero} loved.
      [else] A boy came over with a ball and asked {them} to play.
      But it is hard to have fun while you are holding up rocks.
      + The straps dug in, and all of {their} strength went into not tipping over.
      “Maybe later,” said {hero}, and the boy went off.
  - length: long
    scene: { room: bedroom, pose: think, mood: worried, prop: backpack }
    simple: |
      {hero} left the bag under the bed.
      {they} snuck off to the door.
      And there it was, on {their} back!
      + It was that kind of bag.
    rich: |
      {hero} tried leaving the bag under the bed, behind some old socks.
      {they} snuck down the hall as softly as {they} could.
      But when {they} got to the door, there it was on {their} back.
      + {they} tried the closet and the bathtub, and the same thing happened both times.
      It was not the kind of bag that you can forget somewhere.
      Now it had an old sock stuck to it, too.
  - length: medium
    scene: { room: classroom, pose: think, mood: sad, prop: backpack }
    simple: |
      {hero} looked at the other kids’ bags.
      They all looked so light.
      Did no one else have rocks?
      + It was hard to tell from outside.
    rich: |
      {hero} looked at all the other backpacks, hanging on their hooks.
      They had stars and cats on them, and they all looked as light as air.
      + They swung a little when people went past.
      It seemed that no one else in the world had ever had a rock.
      Of course, {their} own bag looked just the same from the outside.
      + But {they} did not think of that, because {they} {were} too tired from carrying it.
  - length: short
    scene: { pose: sit, mood: sad, prop: backpack }
    simple: |
      “That looks heavy,” said {adult.with_role}.
      “Just feathers,” fibbed {hero}.
      Clunk, and down {they} sat.
      + Now it was too much to lift.
    rich: |
      “You look like you’re carrying a lot today,” said {adult.with_role}.
      “It’s just feathers,” said {hero}, with a big, stiff smile.
      Clunk went the smile, right into the bag with all the rest.
      That was one rock too many, and {they} sat down with a bump.
      + {they} felt like a beetle that has tipped over and can’t get back up.
      {adult} did not rush {them}, and did not go away.
after_skill:
  - length: short
    scene: { pose: hold, mood: determined, prop: backpack }
    simple: |
      {hero} unzipped the bag and took out one small rock.
      “My part is to {step}.”
      “I’ll help lift the rest,” said {adult}.
      + The small rock fit in one hand.
    rich: |
      {hero} had been so busy carrying the bag that {they} had not looked in it.
      Now {they} pulled the zipper and laid the rocks in a row.
      They were not all the same size, and one was just a pebble.
      + It was smooth and brown, and it fit right in the middle of {their} hand.
      “I can do this one, which is to {step},” {they} said.
      “Good, and the big ones we’ll lift together,” said {adult}.
  - length: medium
    scene: { pose: sit, mood: calm }
    simple: |
      {hero} told {adult} what each rock was.
      One was sharp, and one was cold.
      One was just an old bun!
      + They both had to smile at that.
    rich: |
      {hero} went down the row and told {adult} what each rock was.
      The biggest one was about {trouble}, and it took the longest.
      There was a sharp one, and a cold one that was hard to explain.
      + {adult} looked at every one of them and did not call any of them silly.
      The last one turned out to be a very old bun from lunch.
      They both agreed that the bun could go.
  - length: long
    scene: { pose: think, mood: calm }
    simple: |
      One rock had words on it.
      “{thought},” it said.
      “I don’t want to keep that,” said {hero}.
      + {adult} held out a hand for it.
    rich: |
      One flat rock had words on it, and {hero} knew them by heart.
      It said, “{thought},” in scratchy letters.
      Out here in the light, it did not look so sure of itself.
      + {they} turned it over, and there was nothing at all on the back.
      “Do I have to keep this one?” {they} asked.
      “No, you can leave that one with me,” said {adult}.
  - length: short
    scene: { pose: walk, mood: calm, prop: backpack }
    simple: |
      {outcome}
      {hero}’s bag felt lighter now.
      {they} left it a bit unzipped.
      + Now there was room for a snack.
    rich: |
      {outcome}
      Later, {hero} picked up the backpack and almost fell over the other way.
      It was not empty, since some rocks take a long time to wear down.
      But {they} could lift {their} head and see where {they} {were} going.
      + There was even some room on top for a snack and a good book.
      {they} left the zipper open a little, to let in the air.
  - length: long
    scene: { room: playground, pose: cheer, mood: happy, prop: ball }
    simple: |
      The next day, {hero} saw that boy again.
      “It’s later now,” said {hero}.
      {they} set the bag down and played.
      + This time, it stayed put.
    rich: |
      The next day, {hero} spotted the same boy by the fence.
      + He was bouncing a ball off a post, all by himself.
      “You know how I said maybe later?” asked {hero}.
      “Well, it’s later now, if you still want to.”
      + The boy thought about it for half a second and said that he did.
      {hero} set the backpack on the grass, and this time it stayed there.
report:
  summaries:
    - "In today’s made-up story about {trouble}, {hero} zipped the {feeling} into a backpack until it was too heavy to lift. {hero} opened it, picked one small part to do and let an adult help with the rest."
    - "We read a made-up story about {trouble}, in which the {feeling} weighed on {hero} like a bag of rocks. Pretending made it heavier, and unpacking it with an adult made it lighter."
  questions:
    - "Why do you think {hero} said that the bag was just feathers?"
    - "Is there a rock in your own backpack today? Would you like help with it?"
