young:
  titles: ["{hero} and the Very Loud Burp", "Excuse {hero}!", "{hero} and the Quiet Part"]
  slots: { adult: Mr. Whitaker, feeling: embarrassment, trouble: the big burp, thought: They will laugh at me forever, step: peek out }
  recap:
    premise: "{hero} had burped at story time, and the whole class laughed."
    outcome: "{hero} went back to story time, and a friend scooted over."
    role: the librarian
    slots: { step: go back and sit down }
  problem:
    scene: { room: classroom, pose: sit, mood: surprised, prop: book }
    simple: |
      The librarian, {adult}, was reading a bear book.
      He got to the very quiet part.
      Then {hero} burped a great big burp.
      + It was a surprise to {them} too.
    rich: |
      {adult}, the librarian, was reading a book about a sleeping bear.
      {hero} had the best spot on the rug, right up front.
      + It was just after lunch, and {they} had drunk {their} milk in a hurry.
      “And deep in the cave,” {adult} whispered, “there was not one sound.”
      That was when {hero} burped.
      + {they} had not known that it was coming, or that {they} had room for one so big.
      It was long and loud, and it went up at the end.
  setback:
    scene: { room: classroom, pose: sit, mood: worried, prop: book }
    simple: |
      The whole class laughed.
      “It wasn’t me!” yelled {hero}.
      That just made them laugh more.
      + {they} pulled {their} shirt over {their} head.
    rich: |
      The whole class laughed, and one boy tipped right over.
      “It wasn’t me!” yelled {hero}.
      But it had so clearly been {them} that they all laughed harder.
      + A few children who had missed it were now asking what had happened.
      {they} pulled {their} shirt up over {their} head like a turtle.
      + {adult} held up his hand for quiet, and slowly it came.
      {hero} planned to stay in there until summer.
  low_point:
    scene: { room: classroom, pose: sit, mood: sad }
    simple: |
      {hero}’s ears were as hot as pancakes.
      “{thought},” {they} thought.
      + {they} wished the rug would eat {them}.
    rich: |
      {hero}’s ears felt as hot as two pancakes.
      {their} whole skin prickled, as if eyes could tickle.
      + {they} wished that the rug would open up like a mailbox and let {them} drop in.
      “{thought},” {they} thought.
      + Even when {they} had gray hair, people would point and say, “There goes the burper.”
      It was getting stuffy inside the shirt.
  attempt:
    scene: { room: classroom, pose: sit, mood: determined, prop: book }
    simple: |
      {hero} peeked to count who was still looking.
      It was just one girl, and she smiled.
      “Excuse me,” {hero} said, “did I wake the bear?”
      + It came out a bit squeaky.
    rich: |
      {hero} decided to peek out and count who was still looking.
      {they} thought it would be about a hundred.
      It was one girl named Nell, and her face was friendly.
      + The rest were busy with shoelaces, scabs and the picture of the cave.
      So {hero} came the rest of the way out.
      + A burp, {they} remembered, only takes two words to fix.
      “Excuse me,” {they} said, and then, “did I wake up the bear?”
  resolution:
    scene: { room: classroom, pose: sit, mood: happy, prop: teddy }
    simple: |
      “Let’s see,” said {adult}, and he turned the page.
      {hero}’s ears slowly cooled off.
      + By the end, no one cared about the burp.
      Then {adult} got the hiccups.
    rich: |
      “Let’s find out,” said {adult}, and he turned the page.
      The bear was wide awake, and this time {hero} laughed too.
      {their} ears stayed warm for about three more pages.
      + Nell whispered that she had once done one at a wedding.
      By the end of the book, all anyone could talk about was honey.
      + The class lined up at the door, as quietly as it could.
      Then {adult} let out a hiccup like a squeaky toy.
older:
  titles: ["{hero} and the Flying Spaghetti", "{hero} Takes a Bow", "{hero}’s Eleven Minutes of Fame"]
  slots: { adult: Mr. Dudek, feeling: embarrassment, trouble: the dropped tray, thought: No one will ever forget this, step: look up }
  recap:
    premise: "{hero} had dropped a full tray of noodles in front of the whole lunchroom."
    outcome: "{hero} went back to lunch, looked up and found people busy with their own food."
    role: the custodian
    slots: { step: go back in and look up }
  problem:
    scene: { room: classroom, pose: stand, mood: surprised, prop: apple }
    simple: |
      {hero} waved at someone in the lunchroom.
      The tray tipped, and noodles flew.
      {adult}, the custodian, went for his mop.
      + The wave had not even been meant for {hero}.
    rich: |
      Across the lunchroom, someone {hero} hoped to be friends with waved.
      {they} waved back, with a hand that had been holding up a tray.
      The spaghetti went down {their} shirt, and the bowl hit the floor.
      + It rolled in a slow circle, ringing, for what seemed like most of the school year.
      The wave had been meant for the person behind {them}.
      + Two hundred people went silent at once.
      Over by the wall, {adult}, the custodian, reached for his mop.
  setback:
    scene: { room: classroom, pose: stand, mood: worried }
    simple: |
      {hero} grabbed at the mess too fast.
      That knocked the milk over too.
      Someone began a slow clap.
      + {they} stared hard at the floor.
    rich: |
      {hero} tried to make it all vanish before anyone could see.
      {they} snatched at the noodles so fast that the milk went over too.
      Then {they} scrubbed {their} shirt with a napkin, which doubled the stain.
      + It was now roughly the shape of South America.
      At the eighth-grade table, someone began a slow clap.
      + The exit was thirty feet away, and every foot of it had an audience.
      {hero} fixed {their} eyes on one meatball and did not move.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero}’s whole face was on fire.
      “{thought},” {they} thought.
      + {they} would have to change schools.
    rich: |
      {hero}’s face was so hot that {they} could feel {their} pulse in it.
      It was like being under a spotlight that followed every twitch.
      + {they} began working out how to change schools, and possibly names.
      “{thought},” {they} thought.
      + It would be in the yearbook, and someone would bring it up at {their} retirement party.
      A noodle slid slowly off {their} sleeve.
  attempt:
    scene: { room: classroom, pose: wave, mood: determined }
    simple: |
      {hero} tried to think who had dropped a tray last.
      {they} could not name a single kid.
      So {they} looked up and took a small bow.
      + Most people were back to eating.
    rich: |
      {hero} tried to recall who had dropped a tray last month.
      Someone had, because {they} remembered the crash, but the face was gone.
      If {they} had not kept track of that person, who was keeping track of {them}?
      + {they} raised {their} eyes, an inch at a time.
      Most of the room had gone back to its own lunch.
      + One table had already moved on to arguing about a pudding.
      {hero} gave the slow clapper a small bow and asked {adult} for a rag.
  resolution:
    scene: { room: classroom, pose: sit, mood: calm, prop: pizza }
    simple: |
      “Third one this week,” said {adult}.
      One kid teased {hero} until Friday.
      + Then he forgot.
      When the next tray fell, {hero} brought the napkins.
    rich: |
      “Third one this week, and one was a teacher,” said {adult}.
      {hero} spent the rest of the day in a shirt from the lost and found.
      One kid called {them} Meatball until Thursday and then forgot why.
      + {they} still winced about it sometimes, usually while brushing {their} teeth.
      Two weeks later came a crash, and a sixth grader froze in a lake of chili.
      + He was staring very hard at one bean.
      {hero} was the first one there with napkins.
report:
  summaries:
    - "We read a story in which {hero} had an embarrassing moment in front of a crowd. When {hero} dared to look, most people had already moved on."
    - "In today’s story, {hero} was sure that no one would forget {trouble}. Covering it up made it bigger, and owning it with a little humor helped it pass."
  questions:
    - "In the story, how long did the hero think people would remember? How long did they?"
    - "What does your body do when you feel embarrassed?"
    - "Can you remember something embarrassing that happened to someone else last month?"
    - "What is a kind thing to do when it happens to another person?"
  tips:
    - "Share an embarrassing moment of your own and how it faded. Let {hero} be the one to decide when one of {theirs} has become funny."
    - "Start with “That must have felt awful” before “Nobody noticed,” and ask {hero} before you retell the story to anyone."
