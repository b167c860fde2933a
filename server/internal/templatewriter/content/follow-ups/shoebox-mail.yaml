ages: young
title: "{hero} and the Shoebox Mail"
before_skill:
  - length: short
    scene: { pose: hold, mood: sad, prop: box }
    simple: |
      {premise}
      {hero} put the {feeling} in a box.
      {they} would mail it away.
      + A shoebox was just the right size.
    rich: |
      {premise}
      It left {hero} with a great deal of {feeling}, and {they} had not asked for any.
      When you get a thing that you did not order, you can send it back.
      So {they} found a shoebox, leaned over it and blew the {feeling} inside.
      + {they} got the lid on fast and used up most of a roll of tape.
      Now all it needed was an address.
  - length: medium
    scene: { room: living_room, pose: think, mood: worried, prop: box }
    simple: |
      {hero} thought of the North Pole.
      But a nice bear might open it.
      That did not seem fair to the bear.
      + The moon had no mail slot.
    rich: |
      At first {hero} thought of sending it to the North Pole.
      But some nice bear might open it, hoping for a fish.
      That did not seem fair to the bear.
      + He had not ordered it any more than {they} had.
      The moon had no mailbox, and the sea would only wash it back.
      + It was hard to think of any place where there was no one at all to mind.
  - length: long
    scene: { room: playground, pose: stand, mood: sad, prop: box }
    simple: |
      {hero} asked the mail carrier to take it.
      She gave it a soft shake.
      “This kind goes by hand,” she said.
      + {hero} did not know what that meant.
    rich: |
      {hero} showed the box to the woman who brought the mail.
      The woman weighed it in her hands and held it up to her ear.
      “Oh, I know this kind, and it can’t go in my truck,” she said.
      “This kind has to go by hand, and not very far.”
      + She gave it back as gently as if it were a box full of eggs.
      {hero} said thank you, but did not see what that meant.
  - length: medium
    scene: { room: bedroom, pose: sit, mood: worried, prop: box }
    simple: |
      The box made a small sound.
      “{thought},” it said to {hero}.
      [interest] {they} tried to think of {interest} instead.
      [else] {they} put on more tape.
      + It said it again, but muffled.
    rich: |
      [interest] {hero} put the box on a shelf and tried to think about {interest}.
      [else] {hero} put the box on a shelf and tried to do a puzzle.
      But a small voice kept coming out from under the lid.
      + It was a voice {they} knew, since it sounded a lot like {their} own.
      “{thought},” it said, over and over.
      {they} stuck on the last of the tape, and then a pillow.
      + The voice went on just the same, only now it sounded stuffed up.
  - length: short
    scene: { pose: hold, mood: frustrated, prop: box }
    simple: |
      {hero} marked the box “Far Away.”
      But the {feeling} came right back.
      + It had not even left town.
      “That box looks important,” said {adult.with_role}.
    rich: |
      {hero} marked the box “Far Away,” set it down and left it there.
      {they} got about as far as you can throw a sock.
      Then {they} felt the {feeling}, right back in its same old spot.
      It had not even waited for a stamp.
      + It had never had a faster trip, and it did not seem at all tired.
      “I think this is yours, and it looks important,” said {adult.with_role}.
after_skill:
  - length: short
    scene: { pose: hold, mood: determined, prop: letter }
    simple: |
      So {hero} gave the box to {adult}.
      “Let’s open it together,” {they} said.
      “Then I’ll {step}.”
      + It was the shortest trip ever.
    rich: |
      Maybe the box was fine, {hero} thought, and just the address was wrong.
      {they} crossed out “Far Away” and held it out to {adult}.
      “Mail for you, but we have to open it together,” {they} said.
      + It took the two of them quite a while to get through all of that tape.
      Then {they} told what was inside, which was all about {trouble}.
      With the lid off, {they} could see what to do next: {step}.
  - length: medium
    scene: { pose: sit, mood: calm, prop: box }
    simple: |
      “Sorry it’s not a nice gift,” said {hero}.
      “I’m glad it came to me,” said {adult}.
      “I want this kind of mail, too.”
      + {hero} had not known that.
    rich: |
      “Sorry it’s not a very nice present,” said {hero}.
      “I’m glad that it came to me, and not to Far Away,” said {adult}.
      “I like to get the happy kind of mail, but I want this kind too.”
      {hero} looked hard at {adult}, to check if that was only being polite.
      + {they} had a good eye for when grown-ups were only being polite.
      It was not.
  - length: short
    scene: { pose: stand, mood: calm, prop: box }
    simple: |
      {outcome}
      Some {feeling} stayed, and that was okay.
      {hero} kept the box for notes to {adult}.
      + It even had a flag.
    rich: |
      {outcome}
      There was still some {feeling} left, but {hero} did not pack it up.
      It was a size that {they} could keep for a while.
      That left {them} with one good shoebox, so {they} cut a slot in the lid.
      + {they} made a little flag for the side, out of a straw and red paper.
      Then {they} set it where {adult} would be sure to look.
  - length: long
    scene: { pose: hold, mood: surprised, prop: letter }
    simple: |
      One day, {hero} found mail in the box.
      It was from {adult}.
      It said, “How is it going now?”
      + There was space to draw back.
    rich: |
      A few days later, {hero} peeked through the slot and saw something white.
      + {they} tipped the box over and shook it until the thing slid out.
      {they} had not known that the mail could go both ways.
      It was a note from {adult}, and it said, “How is it going now?”
      Under that was a big blank space, and a crayon stuck on with tape.
      + {they} thought for a long time, and drew a face that was about halfway.
  - length: long
    scene: { room: playground, pose: wave, mood: happy }
    simple: |
      {hero} saw the mail carrier again.
      “It went by hand,” {they} called.
      The carrier tipped her cap.
      + “Best way there is,” she said.
    rich: |
      That week, {hero} saw the mail truck stop at the corner.
      + The same woman was there, with a stack of letters under her chin.
      “Did that box of yours get there?” the woman called.
      “Yes, I took it by hand, and it wasn’t far,” said {hero}.
      The woman tipped her cap, as one mail carrier does to another.
      + {hero} did not have a cap on, but {they} tipped one anyway.
report:
  summaries:
    - "In today’s made-up story about {trouble}, {hero} packed the {feeling} in a shoebox and tried to mail it far away. It came back, so {hero} delivered it to a trusted adult and they opened it together."
    - "We read a made-up story about {trouble}, in which {hero} could not send the {feeling} away, but could share it with an adult and choose what to do next."
  questions:
    - "Why couldn’t {hero} send the box far away? Where did it need to go?"
    - "Would you like a box at home for notes or drawings to me? Where should we keep it?"
